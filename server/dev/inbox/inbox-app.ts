import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import express, { type Express } from 'express';
import { createAssetRouter } from '../../src/pages/assets.js';
import type { TestLogin } from '../seed/members.js';
import type { Inbox } from './inbox.js';

const MAX_LISTED_MESSAGES = 100;

const inboxDirectory = fileURLToPath(new URL('.', import.meta.url));
const eta = new Eta({ views: inboxDirectory });
const timeFormat = new Intl.DateTimeFormat('en-US', { timeStyle: 'short' });

/** Shows the inbox as a page at / and as JSON at /messages. */
export function createInboxApp(inbox: Inbox, testLogins: TestLogin[]): Express {
  const app = express();
  const getMessageCount = (): number =>
    inbox.mails.length + inbox.pushes.length;

  app.use(createAssetRouter(), express.static(`${inboxDirectory}public`));
  app.get('/messages', (_request, response) => {
    response.json(inbox);
  });
  app.get('/messages/count', (_request, response) => {
    response.json(getMessageCount());
  });
  app.get('/', (request, response) => {
    const requestedMail = inbox.mails.find(
      (mail) => mail.id === request.query.mail,
    );
    response.send(
      eta.render('inbox-page', {
        mails: inbox.mails.slice(0, MAX_LISTED_MESSAGES),
        pushes: inbox.pushes.slice(0, MAX_LISTED_MESSAGES),
        selectedMail: requestedMail ?? inbox.mails[0],
        messageCount: getMessageCount(),
        testLogins,
        timeFormat,
      }),
    );
  });
  return app;
}
