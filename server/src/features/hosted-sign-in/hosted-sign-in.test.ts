import { describe, expect, it } from 'vitest';
import { createTestEmail } from '../../../test/fixtures.js';
import { TestClient } from '../../../test/test-client.js';
import { useTestServer } from '../../../test/test-server.js';
import { MINUTE_MS } from '../../clock.js';

const server = useTestServer();

// The example of RFC 7636, appendix B.
const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const authorizationRequest = {
  redirect_uri: 'gatepost://auth/callback',
  code_challenge: 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
  state: 'a&b=c d',
};

function submitForm(fields: object, query: object = authorizationRequest) {
  return server.anonymous
    .post('/auth/sign-in')
    .query(query)
    .type('form')
    .send(fields);
}

async function requestCode(email: string) {
  await submitForm({ intent: 'send', email }).expect(200);
  return server.mailSender.getSignInCode(email);
}

async function signInForCallbackUrl(email = createTestEmail()) {
  const signInCode = await requestCode(email);
  const response = await submitForm({
    intent: 'verify',
    email,
    signInCode,
  }).expect(303);
  return new URL(response.headers.location);
}

function exchangeCode(callbackUrl: URL, codeVerifier = CODE_VERIFIER) {
  return server.anonymous.post('/auth/token', {
    authorizationCode: callbackUrl.searchParams.get('code'),
    codeVerifier,
  });
}

describe('the sign-in page', () => {
  it('asks for an email address', async () => {
    const response = await server.anonymous
      .get('/auth/sign-in', authorizationRequest)
      .expect(200);

    expect(response.text).toContain('Email me a code');
  });

  it("redirects to the app's callback with only a code and the state", async () => {
    const callbackUrl = await signInForCallbackUrl();

    expect(callbackUrl.href).toMatch(/^gatepost:\/\/auth\/callback\?/);
    expect(Object.fromEntries(callbackUrl.searchParams)).toEqual({
      code: expect.any(String),
      state: 'a&b=c d',
    });
  });

  it.each([
    { redirect_uri: 'https://example.org/callback' },
    { redirect_uri: 'gatepost://auth/callback/other' },
    { redirect_uri: undefined },
    { code_challenge: undefined },
    { code_challenge_method: 'plain' },
    { state: '' },
  ])('refuses the parameter %o', async (parameter) => {
    const response = await server.anonymous
      .get('/auth/sign-in', { ...authorizationRequest, ...parameter })
      .expect(400);

    expect(response.text).not.toContain('<form');
  });

  it('does not redirect to an unregistered URI after a correct code', async () => {
    const email = createTestEmail();
    const signInCode = await requestCode(email);

    const response = await submitForm(
      { intent: 'verify', email, signInCode },
      { ...authorizationRequest, redirect_uri: 'https://example.org/callback' },
    ).expect(400);

    expect(response.headers.location).toBeUndefined();
  });

  it('shows an inline error for an invalid email address', async () => {
    const response = await submitForm({ intent: 'send', email: 'dana' }).expect(
      400,
    );

    expect(response.text).toContain('Enter an email address like');
  });

  it('keeps an invalid email address in the field, HTML-escaped', async () => {
    const response = await submitForm({
      intent: 'send',
      email: '"><b>dana',
    }).expect(400);

    expect(response.text).toContain('value="&quot;&gt;&lt;b&gt;dana"');
  });

  it.each([
    ['123', 'Enter the 6 digits'],
    ['123456', 'or has expired'],
  ])(
    'shows an inline error for the code %s',
    async (signInCode, expectedText) => {
      const response = await submitForm({
        intent: 'verify',
        email: createTestEmail(),
        signInCode,
      }).expect(400);

      expect(response.text).toContain(expectedText);
    },
  );

  it('sends a second code on resend', async () => {
    const email = createTestEmail();
    await requestCode(email);

    await submitForm({ intent: 'resend', email }).expect(200);

    expect(
      server.mailSender.mails.filter((mail) => mail.to === email),
    ).toHaveLength(2);
  });

  it('shows an error when sending the mail fails', async () => {
    server.mailSender.error = new Error('connection refused');

    const response = await submitForm({
      intent: 'send',
      email: createTestEmail(),
    }).expect(503);

    expect(response.text).toContain('send the email');
  });

  it('names the delay after the fifth code in an hour', async () => {
    const email = createTestEmail();
    await Promise.all(Array.from({ length: 5 }, () => requestCode(email)));

    const response = await submitForm({ intent: 'resend', email }).expect(429);

    expect(response.text).toContain('Try again in 60 minutes.');
  });
});

describe('POST /auth/token', () => {
  it('returns a session of the user who signed in', async () => {
    const email = createTestEmail();
    const { body } = await exchangeCode(
      await signInForCallbackUrl(email),
    ).expect(200);

    const client = new TestClient(server.url, {
      Authorization: `Bearer ${body.sessionToken}`,
    });

    expect((await client.get('/me')).body.user.email).toBe(email);
  });

  it('refuses a wrong code verifier', async () => {
    const callbackUrl = await signInForCallbackUrl();

    const response = await exchangeCode(callbackUrl, 'x'.repeat(43));

    expect(response.body).toMatchObject({
      status: 400,
      errorCode: 'invalid_code',
    });
  });

  it('accepts one of two concurrent exchanges of a code', async () => {
    const callbackUrl = await signInForCallbackUrl();

    const responses = await Promise.all([
      exchangeCode(callbackUrl),
      exchangeCode(callbackUrl),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('refuses a code after 5 minutes', async () => {
    const callbackUrl = await signInForCallbackUrl();
    server.clock.advanceBy(5 * MINUTE_MS);

    await exchangeCode(callbackUrl).expect(400);
  });
});
