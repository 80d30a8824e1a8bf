import { useWaitingRequestCount } from '../../api/requests';
import { PlannerScreen } from '../../screens/owner/PlannerScreen';
import { WorkerScheduleScreen } from '../../screens/worker/WorkerScheduleScreen';

const tab = { icon: 'calendar', labelKey: 'common.tabs.schedule' };

export const routes = [
  { name: 'Schedule', path: 'schedule', role: 'owner', component: PlannerScreen, tab },
  {
    name: 'Schedule',
    path: 'schedule',
    role: 'worker',
    component: WorkerScheduleScreen,
    // A worker has no Requests tab, so swaps that wait for them show here.
    tab: { ...tab, useBadgeCount: useWaitingRequestCount },
  },
];
