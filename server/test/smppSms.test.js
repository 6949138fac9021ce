import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import smpp from 'smpp';
import { createSmppSms } from '../src/adapters/smppSms.js';
import { startSmppListener } from './support/smppListener.js';

const MESSAGE = { to: '+77011234567', text: 'Ботам: кіру коды 123456. Әғқңөұүһ' };

async function startAdapter(context, { password, timeoutMs } = {}) {
  const listener = await startSmppListener();
  const url = new URL(listener.url);
  if (password) url.password = password;
  const sms = createSmppSms({ url: url.href, from: 'Botam', timeoutMs });
  context.after(() => {
    sms.close();
    return listener.stop();
  });
  return { listener, sms };
}

test('submits Kazakh text as UCS-2 to an international number', async (context) => {
  const { listener, sms } = await startAdapter(context);
  await sms.send(MESSAGE);
  const [pdu] = listener.messages;

  assert.deepEqual([pdu.source_addr, pdu.source_addr_ton], ['Botam', smpp.TON.ALPHANUMERIC]);
  assert.deepEqual([pdu.destination_addr, pdu.dest_addr_ton], ['77011234567', smpp.TON.INTERNATIONAL]);
  assert.deepEqual([pdu.short_message.message, pdu.data_coding], [MESSAGE.text, smpp.ENCODING.UCS2]);
});

test('submits Latin-only text with a data_coding that matches its bytes', async (context) => {
  const { listener, sms } = await startAdapter(context);
  await sms.send({ ...MESSAGE, text: 'Botam: 123456' });

  assert.equal(listener.messages[0].short_message.message, 'Botam: 123456');
});

test('shares one bind between concurrent messages', async (context) => {
  const { listener, sms } = await startAdapter(context);
  await Promise.all([sms.send(MESSAGE), sms.send(MESSAGE), sms.send(MESSAGE)]);

  assert.deepEqual([listener.bindCount, listener.messages.length], [1, 3]);
});

test('rejects when the password is wrong', async (context) => {
  const { sms } = await startAdapter(context, { password: 'wrong' });

  await assert.rejects(sms.send(MESSAGE), { code: `SMPP_${smpp.ESME_RINVPASWD}` });
});

test('rejects with the status of a refused message', async (context) => {
  const { listener, sms } = await startAdapter(context);
  listener.submitStatus = smpp.ESME_RTHROTTLED;

  await assert.rejects(sms.send(MESSAGE), { code: `SMPP_${smpp.ESME_RTHROTTLED}` });
});

test('rejects after timeoutMs when the server does not respond', async (context) => {
  const { listener, sms } = await startAdapter(context, { timeoutMs: 50 });
  listener.submitStatus = null;

  await assert.rejects(sms.send(MESSAGE), { code: 'ETIMEDOUT' });
});

test('rejects a message in flight when the connection closes', async (context) => {
  const { listener, sms } = await startAdapter(context);
  await sms.send(MESSAGE);
  const [session] = listener.sessions;
  listener.submitStatus = null;
  session.once('submit_sm', () => session.destroy());

  await assert.rejects(sms.send(MESSAGE), { code: 'ECONNRESET' });
});

for (const command of ['close', 'unbind']) {
  test(`binds again after the server's ${command}`, async (context) => {
    const { listener, sms } = await startAdapter(context);
    await sms.send(MESSAGE);
    const [session] = listener.sessions;
    session[command]();
    await once(session, 'close');
    await sms.send(MESSAGE);

    assert.deepEqual([listener.bindCount, listener.messages.length], [2, 2]);
  });
}

test("responds to the server's enquire_link", async (context) => {
  const { listener, sms } = await startAdapter(context);
  await sms.send(MESSAGE);
  const response = await new Promise((resolve) => listener.sessions[0].enquire_link(resolve));

  assert.equal(response.command, 'enquire_link_resp');
});
