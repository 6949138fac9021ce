import smpp from 'smpp';

const failure = (code) => Object.assign(new Error(`The SMS centre did not take the message: ${code}`), { code });

/** Sends texts of one segment (70 Cyrillic letters) over SMPP 3.4. `ssmpp://` is the same over TLS. */
export function createSmppSms({ url, from, timeoutMs = 10_000 }) {
  const { username, password } = new URL(url);
  // Operators allow few binds, so all messages share one, which is opened on demand and again after any trouble.
  let link = null;

  function openLink() {
    const session = smpp.connect({ url, auto_enquire_link_period: 30_000 });
    const waiting = new Set();

    function drop(error) {
      if (link?.session === session) link = null;
      for (const reject of waiting) reject(error);
      session.destroy();
    }

    const request = (command, fields) =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(() => drop(failure('ETIMEDOUT')), timeoutMs).unref();
        waiting.add(reject);
        session[command](fields, ({ command_status: status }) => {
          clearTimeout(timer);
          waiting.delete(reject);
          if (status === smpp.ESME_ROK) resolve();
          else reject(failure(`SMPP_${status}`));
        });
      });

    session.on('error', drop);
    session.on('close', () => drop(failure('ECONNRESET')));
    session.on('enquire_link', (pdu) => session.send(pdu.response()));
    session.on('unbind', (pdu) => session.send(pdu.response(), () => drop(failure('SMPP_UNBIND'))));

    const bound = request('bind_transmitter', {
      system_id: decodeURIComponent(username),
      password: decodeURIComponent(password),
      interface_version: 0x34,
    });
    bound.catch(drop);
    return { session, bound, request };
  }

  return {
    async send({ to, text }) {
      const { bound, request } = (link ??= openLink());
      await bound;
      await request('submit_sm', {
        source_addr: from,
        source_addr_ton: smpp.TON.ALPHANUMERIC,
        destination_addr: to.replace('+', ''),
        dest_addr_ton: smpp.TON.INTERNATIONAL,
        dest_addr_npi: smpp.NPI.ISDN,
        data_coding: smpp.ENCODING.UCS2,
        short_message: text,
      });
    },
    close: () => link?.session.destroy(),
  };
}
