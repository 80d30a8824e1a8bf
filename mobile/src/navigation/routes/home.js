import { StoreListScreen } from '../../screens/common/StoreListScreen';

export const routes = [
  {
    name: 'Home',
    path: '',
    component: StoreListScreen,
    tab: { icon: 'home', labelKey: 'common.tabs.home' },
  },
];
