import { ArrivalPromptSync } from '../../components/checks/ArrivalPromptSync';
import { QrDisplayScreen } from '../../screens/owner/QrDisplayScreen';
import { CheckScreen } from '../../screens/worker/CheckScreen';
import { WorkerHomeScreen } from '../../screens/worker/WorkerHomeScreen';

export const routes = [
  {
    name: 'Home',
    path: '',
    role: 'worker',
    component: WorkerHomeScreen,
    tab: { icon: 'home', labelKey: 'common.tabs.home' },
  },
  { name: 'Check', path: 'check', role: 'worker', component: CheckScreen },
  { name: 'QrDisplay', path: 'stores/:storeId/qr', role: 'owner', component: QrDisplayScreen },
];

export const effects = [
  { name: 'ArrivalPromptSync', role: 'worker', component: ArrivalPromptSync },
];
