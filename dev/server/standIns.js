/** Returns a MailGateway or PushGateway that appends each message to `sent`, then forwards it. */
export function createRecordingGateway(nextGateway) {
  const sent = [];
  return {
    sent,
    async send(message) {
      sent.push(message);
      await nextGateway?.send(message);
    },
  };
}
