import {
  Router,
  type ErrorRequestHandler,
  type Request,
  type RequestHandler,
} from 'express';
import helmet from 'helmet';
import type { Context } from '../dependencies.js';
import { createDeletionPageRouter } from '../features/account-deletion/deletion-page.js';
import { createAppLinkRouter } from '../features/app-links/association-files.js';
import { APP_URL_SCHEME } from '../features/hosted-sign-in/schemas.js';
import { createSignInPageRouter } from '../features/hosted-sign-in/sign-in-page.js';
import { createVisitorPageRouter } from '../features/visitor-page/visitor-page.js';
import { createWalletPageRouter } from '../features/wallet/page-routes.js';
import { toApiError } from '../http/error-handler.js';
import type { Logger } from '../logger.js';
import { createAssetRouter } from './assets.js';
import { sendMessagePage, sendPage } from './send-page.js';

const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      styleSrc: ["'self'"],
      fontSrc: ["'self'"],
      imgSrc: ["'self'"],
      // Browsers apply form-action to the redirect that ends the hosted sign-in.
      formAction: ["'self'", APP_URL_SCHEME],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
});

/** Serves everything outside the API: pages, their assets and the app link files. */
export function createPageRouter(context: Context): Router {
  return Router()
    .use(
      setSecurityHeaders,
      createAssetRouter(),
      createAppLinkRouter(context.settings.appLinks),
      createVisitorPageRouter(context),
      createSignInPageRouter(context),
      createDeletionPageRouter(context),
      createWalletPageRouter(context),
    )
    .get('/privacy', (_request, response) => sendPage(response, 'privacy'))
    .use(sendNotFoundPage)
    .use(createErrorPageHandler(context.logger));
}

const sendNotFoundPage: RequestHandler = (request, response, next) => {
  if (!isHtmlPreferred(request)) {
    next();
    return;
  }
  sendMessagePage(response, 404, {
    icon: 'search',
    tone: 'neutral',
    title: "There's nothing here",
    text: 'Check that you opened the whole link. If you live here, everything you need is in the Gatepost app.',
  });
};

function createErrorPageHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent || !isHtmlPreferred(request)) {
      next(error);
      return;
    }
    const { status } = toApiError(error);
    const isServerError = status >= 500;
    if (isServerError) {
      logger.error({ err: error }, 'page request failed');
    }
    sendMessagePage(response, status, {
      icon: 'alert',
      tone: 'warning',
      title: "This page didn't load",
      text: isServerError
        ? 'Something went wrong on our side. Reload the page in a moment.'
        : 'Check that you opened the whole link, or go back and try again.',
    });
  };
}

/** False for a client that accepts any type, which receives problem+json. */
function isHtmlPreferred(request: Request): boolean {
  return request.accepts(['json', 'html']) === 'html';
}
