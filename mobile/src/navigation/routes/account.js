import { MoreScreen } from '../../screens/common/MoreScreen';

export const routes = [
  {
    name: 'More',
    path: 'more',
    component: MoreScreen,
    tab: { icon: 'grid', labelKey: 'common.tabs.more' },
  },
];
