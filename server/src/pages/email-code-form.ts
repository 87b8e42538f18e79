import express, { Router, type Request, type Response } from 'express';
import { Duration } from 'luxon';
import { z } from 'zod';
import type { Context } from '../dependencies.js';
import { requestSignInCode } from '../features/auth/request-sign-in-code.js';
import {
  requestCodeSchema,
  verifyCodeSchema,
} from '../features/auth/schemas.js';
import { ApiError, parseInput } from '../http/api-error.js';
import { sendPage } from './send-page.js';

type EmailCodeInput = z.output<typeof verifyCodeSchema>;

interface EmailCodeFlow {
  templateName: string;
  /** Verifies the code and responds. An ApiError that it throws is shown in the form. */
  submitCode(
    input: EmailCodeInput,
    request: Request,
    response: Response,
  ): Promise<void>;
}

interface FormState {
  step: 'email' | 'code';
  email: string;
  error?: string;
  notice?: string;
}

const submissionSchema = z.object({
  intent: z.enum(['send', 'resend', 'verify']),
  email: z.string(),
});
type Intent = z.output<typeof submissionSchema>['intent'];

/**
 * Serves a form that asks for an email address, then for the code sent to it.
 * Each step posts to the page's own URL, so the flow needs no cookie or script.
 */
export function createEmailCodeRouter(
  context: Context,
  flow: EmailCodeFlow,
): Router {
  const router = Router();
  const sendForm = (
    request: Request,
    response: Response,
    state: FormState,
  ): void => {
    sendPage(response, flow.templateName, {
      ...state,
      pageUrl: request.originalUrl,
    });
  };

  router.get('/', (request, response) => {
    sendForm(request, response, { step: 'email', email: '' });
  });

  router.post('/', express.urlencoded(), async (request, response) => {
    const { intent, email } = parseInput(submissionSchema, request.body);
    try {
      if (intent === 'verify') {
        await flow.submitCode(
          parseInput(verifyCodeSchema, request.body),
          request,
          response,
        );
        return;
      }
      const input = parseInput(requestCodeSchema, { email });
      await requestSignInCode(context, input.email, request.ip);
      sendForm(request, response, {
        step: 'code',
        email: input.email,
        notice: intent === 'resend' ? 'We sent a new code.' : undefined,
      });
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      sendForm(request, response.status(error.status), {
        step: intent === 'send' ? 'email' : 'code',
        email,
        error: getErrorText(error, intent),
      });
    }
  });
  return router;
}

function getErrorText(error: ApiError, intent: Intent): string {
  switch (error.errorCode) {
    case 'validation_failed':
      return intent === 'verify'
        ? 'Enter the 6 digits from the email.'
        : 'Enter an email address like name@example.com.';
    case 'invalid_code':
      return "That code didn't match, or has expired. Try again, or send a new one.";
    case 'rate_limited':
      return `Too many attempts. Try again in ${formatRetryDelay(error.options.retryAfterSeconds)}.`;
    case 'mail_unavailable':
      return "We couldn't send the email. Try again in a few minutes.";
    default:
      return 'Something went wrong. Try again.';
  }
}

function formatRetryDelay(retryAfterSeconds = 1): string {
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  const delay =
    minuteCount > 60
      ? { hours: Math.ceil(minuteCount / 60) }
      : { minutes: minuteCount };
  return Duration.fromObject(delay, { locale: 'en-US' }).toHuman();
}
