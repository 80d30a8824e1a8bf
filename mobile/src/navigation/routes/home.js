import { OwnerHomeScreen } from '../../screens/owner/OwnerHomeScreen';
import { StoreDashboardScreen } from '../../screens/owner/StoreDashboardScreen';

export const routes = [
  {
    name: 'Home',
    path: '',
    component: OwnerHomeScreen,
    role: 'owner',
    tab: { icon: 'home', labelKey: 'common.tabs.home' },
  },
  {
    name: 'StoreDashboard',
    path: 'stores/:storeId',
    component: StoreDashboardScreen,
    role: 'owner',
  },
];
