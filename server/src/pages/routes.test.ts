import { expect, it } from 'vitest';
import { useTestServer } from '../../test/test-server.js';

const server = useTestServer();

function getPage(path: string) {
  return server.anonymous.get(path).accept('text/html,*/*;q=0.8');
}

it('links the privacy page to account deletion', async () => {
  const response = await getPage('/privacy').expect(200);

  expect(response.text).toContain('href="/account/delete"');
});

it('allows no script on a page', async () => {
  const { headers } = await getPage('/privacy');

  expect(headers['content-security-policy']).toContain("default-src 'none'");
  expect(headers['content-security-policy']).not.toContain('script-src');
});

it.each([
  ['/assets/styles/base.css', /css/],
  ['/assets/inter/index.css', /css/],
  ['/assets/inter/files/inter-latin-wght-normal.woff2', /woff2/],
])('serves the asset %s', async (path, expectedType) => {
  await server.anonymous
    .get(path)
    .expect(200)
    .expect('Content-Type', expectedType);
});

it('lets webmail on another origin load the logo', async () => {
  await server.anonymous
    .get('/assets/logo.png')
    .expect(200)
    .expect('Cross-Origin-Resource-Policy', 'cross-origin');
});

it('responds to a browser with HTML for an unknown path', async () => {
  const response = await getPage('/missing').expect(404);

  expect(response.text).toContain('nothing here');
});

it('responds to an API client with problem+json for an unknown path', async () => {
  const response = await server.anonymous.get('/missing');

  expect(response.body).toMatchObject({ status: 404, errorCode: 'not_found' });
});

it('responds to a browser with HTML for a malformed URL', async () => {
  const response = await getPage('/p/%E0%A4').expect(400);

  expect(response.text).toContain('opened the whole link');
});
