import { useOwnInquiry } from '../../api/support';
import { ChannelPage, PendingChannelPage } from '../../components/messenger/ChannelPage';

export function InquiryScreen() {
  const query = useOwnInquiry();
  if (!query.data) return <PendingChannelPage query={query} />;
  return <ChannelPage channelId={query.data.channelId} />;
}
