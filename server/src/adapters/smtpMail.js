import nodemailer from 'nodemailer';

// She is watching a spinner, so a silent mail server is given up on well before the app gives up on us.
const TIMEOUT_MS = 10_000;

export function createSmtpMail({ url, from }) {
  const transport = nodemailer.createTransport(
    { url, connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS },
    { from },
  );
  return { send: ({ to, subject, text }) => transport.sendMail({ to, subject, text }) };
}
