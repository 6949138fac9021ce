import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { after, test } from 'node:test';
import { createSmtpMail } from '../src/adapters/smtpMail.js';
import { REJECTED_RECIPIENT, startSmtpListener } from './support/smtpListener.js';

const FROM = 'Ботам <hello@botam.test>';
const MESSAGE = { to: 'aigerim@botam.test', subject: '123456 — кіру коды', text: 'Әә Ғғ Ққ Ңң Өө Ұұ Үү Һһ Іі' };

const listener = await startSmtpListener();
after(listener.stop);
// The same listener, under an address that the adapter does not treat as loopback.
const remoteUrl = listener.url.replace('127.0.0.1', '0.0.0.0');

test('authenticates and delivers a Kazakh message unchanged', async () => {
  await createSmtpMail({ url: listener.url, from: FROM }).send(MESSAGE);
  const { from, to, subject, text } = listener.messages.at(-1);

  assert.deepEqual(from.value, [{ name: 'Ботам', address: 'hello@botam.test' }]);
  assert.deepEqual({ to: to.text, subject, text: text.trim() }, MESSAGE);
});

test('rejects when the server refuses the recipient', async () => {
  const mail = createSmtpMail({ url: listener.url, from: FROM });

  await assert.rejects(mail.send({ ...MESSAGE, to: REJECTED_RECIPIENT }), { code: 'EENVELOPE' });
});

test('rejects when the password is wrong', async () => {
  const url = new URL(listener.url);
  url.password = 'wrong';

  await assert.rejects(createSmtpMail({ url: url.href, from: FROM }).send(MESSAGE), { code: 'EAUTH' });
});

test('rejects when a remote server does not offer STARTTLS', async () => {
  await assert.rejects(createSmtpMail({ url: remoteUrl, from: FROM }).send(MESSAGE), { code: 'ETLS' });
});

test('delivers without STARTTLS when the URL sets requireTLS=false', async () => {
  const { accepted } = await createSmtpMail({ url: `${remoteUrl}?requireTLS=false`, from: FROM }).send(MESSAGE);

  assert.deepEqual(accepted, [MESSAGE.to]);
});

test('rejects after timeoutMs when the server sends no greeting', { timeout: 5000 }, async (context) => {
  const silentServer = net.createServer().listen(0, '127.0.0.1');
  context.after(() => silentServer.close());
  await once(silentServer, 'listening');
  const mail = createSmtpMail({ url: `smtp://127.0.0.1:${silentServer.address().port}`, from: FROM, timeoutMs: 50 });

  await assert.rejects(mail.send(MESSAGE), { code: 'ETIMEDOUT' });
});
