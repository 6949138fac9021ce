import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const USERNAME = 'botam';
const PASSWORD = 'p@ss:word';

export const REJECTED_RECIPIENT = 'unknown@botam.test';

/** Starts an SMTP server on a free loopback port. `messages` holds the parsed messages that it accepted. */
export async function startSmtpListener() {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, session, callback) {
      if (username === USERNAME && password === PASSWORD) callback(null, { user: username });
      else callback(new Error('Invalid credentials'));
    },
    onRcptTo({ address }, session, callback) {
      callback(address === REJECTED_RECIPIENT ? new Error('No such mailbox') : null);
    },
    onData(stream, session, callback) {
      simpleParser(stream).then((message) => {
        messages.push(message);
        callback();
      }, callback);
    },
  });
  // The fault run kills its server in the middle of a message.
  server.on('error', (error) => {
    if (!['ECONNRESET', 'EPIPE'].includes(error.code)) throw error;
  });
  const socketServer = server.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    url: `smtp://${USERNAME}:${encodeURIComponent(PASSWORD)}@127.0.0.1:${socketServer.address().port}`,
    messages,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
