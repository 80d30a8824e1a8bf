/** Returns a MailGateway or PushGateway that appends each message to `sent`. */
export function createRecordingGateway() {
  const sent = [];
  return {
    sent,
    async send(message) {
      sent.push(message);
    },
  };
}
