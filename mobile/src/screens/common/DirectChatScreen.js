import { useDirectChannel } from '../../api/messenger';
import { ChannelPage, PendingChannelPage } from '../../components/messenger/ChannelPage';

export function DirectChatScreen({ route }) {
  const query = useDirectChannel(route.params.userId);
  if (!query.data) return <PendingChannelPage query={query} />;
  return <ChannelPage key={query.data.id} channelId={query.data.id} />;
}
