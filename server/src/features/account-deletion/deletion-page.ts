import { eq } from 'drizzle-orm';
import { Router } from 'express';
import { users } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { ApiError } from '../../http/api-error.js';
import { createEmailCodeRouter } from '../../pages/email-code-form.js';
import { sendMessagePage, type MessagePage } from '../../pages/send-page.js';
import { consumeSignInCode } from '../auth/verify-sign-in-code.js';
import { deleteAccount } from './delete-account.js';

const PAGE_PATH = '/account/delete';

const deletedPage: MessagePage = {
  icon: 'check',
  tone: 'success',
  title: 'Your account is deleted',
  text: "Your profile and passes are erased, and you're signed out on every phone.",
};

const noAccountPage: MessagePage = {
  icon: 'search',
  tone: 'neutral',
  title: 'No account uses this email',
  text: "There's nothing to delete. You may have signed in with a different address.",
  link: { href: PAGE_PATH, label: 'Try another email' },
};

const lastManagerPage: MessagePage = {
  icon: 'person',
  tone: 'warning',
  title: 'Choose another manager first',
  text: "You're the only manager of a community that has other members, so nothing was deleted. In the app, open Residents and make someone a manager. Then come back here.",
  link: { href: PAGE_PATH, label: 'Start again' },
};

export function createDeletionPageRouter(context: Context): Router {
  return Router().use(
    PAGE_PATH,
    createEmailCodeRouter(context, {
      templateName: 'delete-account',
      async submitCode({ email, signInCode }, _request, response) {
        await consumeSignInCode(context, email, signInCode);
        const [user] = await context.db
          .select()
          .from(users)
          .where(eq(users.email, email));
        if (!user) {
          sendMessagePage(response, 404, noAccountPage);
          return;
        }
        try {
          await deleteAccount(context, user);
          sendMessagePage(response, 200, deletedPage);
        } catch (error) {
          if (!(
            error instanceof ApiError && error.errorCode === 'last_manager'
          )) {
            throw error;
          }
          sendMessagePage(response, error.status, lastManagerPage);
        }
      },
    }),
  );
}
