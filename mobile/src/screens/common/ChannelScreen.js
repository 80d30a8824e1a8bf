import { ChannelPage } from '../../components/messenger/ChannelPage';

export function ChannelScreen({ route }) {
  const { channelId } = route.params;
  // A notification for another channel changes the params of the mounted screen.
  return <ChannelPage key={channelId} channelId={channelId} />;
}
