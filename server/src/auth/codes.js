import { createHmac, randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_MINUTES, MINUTE_MS, Refusal } from '@botam/domain';
import { perDay, perHour, spend } from '../http/rateLimit.js';
import { CODE_MESSAGES } from './codeMessages.js';
import { replaceCode, tryCode } from './queries.js';

const PER_CONTACT = [perHour('codes-hourly', 5), perDay('codes-daily', 15)];
// Loose, because a mobile carrier puts thousands of phones behind one address.
const PER_ADDRESS = perHour('codes-by-address', 300);

// Keyed, since a plain hash of six digits or of a phone number is undone by trying them all.
const keyedHash = (secret, ...parts) => createHmac('sha256', secret).update(parts.join('\n')).digest('base64url');

const hashesOf = (secret, contact, code) => ({
  contactHash: keyedHash(secret, contact),
  codeHash: keyedHash(secret, contact, code),
});

export async function sendCode({ db, mail, sms, secret, log, now, request }, { phone, email, language }) {
  if (phone && !sms) throw new Refusal('sms_unavailable');

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const hashes = hashesOf(secret, phone ?? email, code);
  await db.transaction(async (transaction) => {
    for (const limit of PER_CONTACT) await spend(transaction, limit, hashes.contactHash);
    await spend(transaction, PER_ADDRESS, keyedHash(secret, request.ip));
    await replaceCode(transaction, { ...hashes, expiresAt: new Date(now.getTime() + CODE_MINUTES * MINUTE_MS) });
  });

  const { sms: smsText, subject, text } = CODE_MESSAGES[language](code);
  try {
    await (phone ? sms.send({ to: phone, text: smsText }) : mail.send({ to: email, subject, text }));
  } catch (error) {
    log.error({ error }, phone ? 'an SMS was not sent' : 'an email was not sent');
    throw new Refusal('code_not_sent');
  }
}

export async function redeemCode({ db, secret, now }, { phone, email, code }) {
  const attempt = await tryCode(db, { ...hashesOf(secret, phone ?? email, code), now });
  if (!attempt?.matches) throw new Refusal(attempt ? 'code_wrong' : 'code_expired');
}
