/** An inquiry has a `peer` only for support staff. An erased peer has no name. */
export function getChannelTitle(channel, t) {
  if (channel.kind === 'team') return channel.storeName;
  if (!channel.peer) return t('support.name');
  return channel.peer.name ?? t('messenger.deletedAccount');
}

/** Only replies from support staff have no `senderName`. */
export function getSenderName(message, t) {
  return message.senderName ?? t('support.name');
}
