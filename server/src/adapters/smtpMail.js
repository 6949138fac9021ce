import nodemailer from 'nodemailer';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** Without `requireTLS`, the password and the codes go in clear text to a server that does not offer STARTTLS. */
function isTlsRequired(url) {
  const { hostname, searchParams } = new URL(url);
  return !LOOPBACK_HOSTS.includes(hostname) && searchParams.get('requireTLS') !== 'false';
}

/** `timeoutMs` must stay below the app's request timeout, so that the user gets `code_not_sent` and can retry. */
export function createSmtpMail({ url, from, timeoutMs = 10_000 }) {
  const timeouts = { connectionTimeout: timeoutMs, greetingTimeout: timeoutMs, socketTimeout: timeoutMs };
  const transport = nodemailer.createTransport({ url, requireTLS: isTlsRequired(url), ...timeouts }, { from });
  return { send: ({ to, subject, text }) => transport.sendMail({ to, subject, text }) };
}
