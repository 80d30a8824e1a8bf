import { useUnreadMessageCount } from '../../api/messenger';
import { OutboxSync } from '../../components/messenger/OutboxSync';
import { PhotoCacheCleanup } from '../../components/photos/PhotoCacheCleanup';
import { ChannelListScreen } from '../../screens/common/ChannelListScreen';
import { ChannelScreen } from '../../screens/common/ChannelScreen';
import { ContactsScreen } from '../../screens/common/ContactsScreen';
import { DirectChatScreen } from '../../screens/common/DirectChatScreen';
import { InquiryScreen } from '../../screens/common/InquiryScreen';
import { SupportDeskScreen } from '../../screens/common/SupportDeskScreen';

export const routes = [
  {
    name: 'Messenger',
    path: 'messenger',
    component: ChannelListScreen,
    tab: {
      icon: 'chatbubbles',
      labelKey: 'common.tabs.messenger',
      useBadgeCount: useUnreadMessageCount,
    },
  },
  { name: 'Channel', path: 'channels/:channelId', component: ChannelScreen },
  { name: 'DirectChat', path: 'chat/:userId', component: DirectChatScreen },
  { name: 'Contacts', path: 'contacts', component: ContactsScreen },
  { name: 'Inquiry', path: 'inquiry', component: InquiryScreen },
  { name: 'SupportDesk', path: 'support', component: SupportDeskScreen },
];

export const effects = [
  { name: 'OutboxSync', component: OutboxSync },
  { name: 'PhotoCacheCleanup', component: PhotoCacheCleanup },
];
