import { once } from 'node:events';
import smpp from 'smpp';

const SYSTEM_ID = 'botam';
const PASSWORD = 'p@ss';

/**
 * Starts an SMPP server on a free loopback port. `messages` holds the `submit_sm` PDUs that it received. It answers
 * each with `submitStatus`, or does not answer when that is null.
 */
export async function startSmppListener() {
  const server = smpp.createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const listener = {
    url: `smpp://${SYSTEM_ID}:${encodeURIComponent(PASSWORD)}@127.0.0.1:${server.address().port}`,
    sessions: server.sessions,
    messages: [],
    bindCount: 0,
    submitStatus: smpp.ESME_ROK,
    stop() {
      for (const session of server.sessions) session.destroy();
      return new Promise((resolve) => server.close(resolve));
    },
  };

  server.on('session', (session) => {
    // The client resets the connection after a failure.
    session.on('error', () => session.destroy());
    session.on('bind_transmitter', (pdu) => {
      const isAuthorized = pdu.system_id === SYSTEM_ID && pdu.password === PASSWORD;
      listener.bindCount += 1;
      session.send(pdu.response({ command_status: isAuthorized ? smpp.ESME_ROK : smpp.ESME_RINVPASWD }));
    });
    session.on('submit_sm', (pdu) => {
      listener.messages.push(pdu);
      if (listener.submitStatus !== null) session.send(pdu.response({ command_status: listener.submitStatus }));
    });
  });

  return listener;
}
