import { expect, test } from '../support/console.js';

test('the page is served with a policy that allows only its own origin and a new nonce', async ({ system }) => {
  const fetchPolicy = async () => (await fetch(`${system.url}/console/`)).headers.get('Content-Security-Policy');
  const policy = await fetchPolicy();
  expect(policy).toMatch(/^default-src 'none';script-src 'self';style-src 'self' 'nonce-/);
  expect(policy).not.toMatch(/unsafe-|https?:|\*/);
  expect(await fetchPolicy()).not.toBe(policy);
});

test('the bundle is served compressed and cacheable for a year', async ({ system }) => {
  const html = await (await fetch(`${system.url}/console/`)).text();
  const [bundlePath] = /\/console\/assets\/[^"]+\.js/.exec(html);
  const response = await fetch(system.url + bundlePath, { headers: { 'Accept-Encoding': 'gzip, br' } });

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-encoding': 'br',
    'cache-control': 'public, max-age=31536000, immutable',
    vary: expect.stringContaining('Accept-Encoding'),
  });
  expect(await response.text()).toContain('botam.console.session');
});
