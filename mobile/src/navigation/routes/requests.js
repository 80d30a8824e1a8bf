import { useWaitingRequestCount } from '../../api/requests';
import { RequestListScreen } from '../../screens/common/RequestListScreen';
import { RequestScreen } from '../../screens/common/RequestScreen';
import { NewRequestScreen } from '../../screens/worker/NewRequestScreen';

const listRoute = { name: 'Requests', path: 'requests', component: RequestListScreen };

export const routes = [
  {
    ...listRoute,
    role: 'owner',
    tab: {
      icon: 'file-tray',
      labelKey: 'common.tabs.requests',
      useBadgeCount: useWaitingRequestCount,
    },
  },
  { ...listRoute, role: 'worker' },
  { name: 'NewRequest', path: 'requests/new', role: 'worker', component: NewRequestScreen },
  { name: 'Request', path: 'requests/:requestId', component: RequestScreen },
];
