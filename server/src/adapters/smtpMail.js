import nodemailer from 'nodemailer';

/** `timeoutMs` must stay below the app's request timeout, so that the user gets `code_not_sent` and can retry. */
export function createSmtpMail({ url, from, timeoutMs = 10_000 }) {
  const transport = nodemailer.createTransport(
    { url, connectionTimeout: timeoutMs, greetingTimeout: timeoutMs, socketTimeout: timeoutMs },
    { from },
  );
  return { send: ({ to, subject, text }) => transport.sendMail({ to, subject, text }) };
}
