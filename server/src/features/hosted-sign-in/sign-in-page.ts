import { Router, type RequestHandler } from 'express';
import type { Context } from '../../dependencies.js';
import { createEmailCodeRouter } from '../../pages/email-code-form.js';
import { sendMessagePage } from '../../pages/send-page.js';
import { verifySignInCode } from '../auth/verify-sign-in-code.js';
import { issueAuthorizationCode } from './authorization-codes.js';
import { authorizationRequestSchema } from './schemas.js';

const requireAuthorizationRequest: RequestHandler = (
  request,
  response,
  next,
) => {
  if (authorizationRequestSchema.safeParse(request.query).success) {
    next();
    return;
  }
  sendMessagePage(response, 400, {
    icon: 'alert',
    tone: 'warning',
    title: "This sign-in link doesn't work",
    text: 'Open the Gatepost app and tap “Sign in with your browser” to start again.',
  });
};

export function createSignInPageRouter(context: Context): Router {
  return Router().use(
    '/auth/sign-in',
    requireAuthorizationRequest,
    createEmailCodeRouter(context, {
      templateName: 'sign-in',
      async submitCode({ email, signInCode }, request, response) {
        const query = authorizationRequestSchema.parse(request.query);
        const user = await verifySignInCode(context, email, signInCode);
        const code = await issueAuthorizationCode(
          context,
          user,
          query.code_challenge,
        );
        const callbackUrl = new URL(query.redirect_uri);
        callbackUrl.searchParams.set('code', code);
        callbackUrl.searchParams.set('state', query.state);
        response.redirect(303, callbackUrl.href);
      },
    }),
  );
}
