/** Takes the place of the mail server and the SMS centre. `messages` holds what they were given, newest first. */
export function createInbox(onMessage) {
  const messages = [];

  async function send(message) {
    messages.unshift({ ...message, code: /\d{6}/.exec(message.text)[0] });
    onMessage?.(messages[0]);
  }

  return {
    mail: { send },
    sms: { send },
    messages,
    codeFor: (contact) => messages.find(({ to }) => to === contact)?.code,
  };
}
