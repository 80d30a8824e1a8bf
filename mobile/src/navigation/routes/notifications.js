import { PushDelivery } from '../../components/notifications/PushDelivery';
import { PushRegistration } from '../../components/notifications/PushRegistration';
import { ShiftReminders } from '../../components/notifications/ShiftReminders';
import { NotificationListScreen } from '../../screens/common/NotificationListScreen';
import { NotificationSettingsScreen } from '../../screens/common/NotificationSettingsScreen';

export const routes = [
  { name: 'NotificationList', path: 'notifications', component: NotificationListScreen },
  {
    name: 'NotificationSettings',
    path: 'settings/notifications',
    component: NotificationSettingsScreen,
  },
];

export const effects = [
  { name: 'PushRegistration', component: PushRegistration },
  { name: 'PushDelivery', component: PushDelivery },
  { name: 'ShiftReminders', component: ShiftReminders, role: 'worker' },
];
