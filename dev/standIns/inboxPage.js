import http from 'node:http';
import { html } from '@botam/mobile/src/services/printable.js';

/** A page that lists the latest sign-in codes and the test logins. */
export const createInboxPage = (inbox, logins) =>
  http.createServer((request, response) => {
    const codes = inbox.messages.slice(0, 10).map(({ to, code }) => html`<p><b>${code}</b> for ${to}</p>`);
    const page = html`<!doctype html>
      <html lang="en">
        <meta name="viewport" content="width=device-width" />
        <meta http-equiv="refresh" content="3" />
        <title>Botam sign-in codes</title>
        <body style="font: 18px/1.5 system-ui; max-width: 40em; margin: 2em auto; padding: 0 1em">
          <h1>Sign-in codes</h1>
          ${codes.length > 0 ? codes : html`<p>None yet. Ask for one in the app, and it appears here.</p>`}
          <h2>Test logins</h2>
          ${logins.map(({ email, about }) => html`<p><b>${email}</b>: ${about}</p>`)}
        </body>
      </html>`;
    response.setHeader('Content-Type', 'text/html; charset=utf-8').end(page.text);
  });
