import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createInboxApp } from './inbox-app.js';
import { createInbox, recordMail } from './inbox.js';

const mail = {
  to: 'dana@example.org',
  subject: 'First',
  text: 'Hello',
  html: '<p>Hello</p>',
};

it('lists mail as JSON, newest first', async () => {
  const inbox = createInbox();
  recordMail(inbox, mail);
  recordMail(inbox, { ...mail, subject: 'Second' });

  const { body } = await supertest(createInboxApp(inbox, [])).get('/messages');

  expect(body).toMatchObject({
    mails: [{ subject: 'Second' }, mail],
    pushes: [],
  });
});

it('shows the test logins while a mail is open', async () => {
  const inbox = createInbox();
  recordMail(inbox, mail);
  const testLogins = [{ email: 'priya@example.org', description: 'Manager' }];

  const { text } = await supertest(createInboxApp(inbox, testLogins)).get('/');

  expect(text).toContain('priya@example.org');
});

it('escapes HTML in a subject', async () => {
  const inbox = createInbox();
  recordMail(inbox, { ...mail, subject: '<u>Cedar Ridge' });

  const { text } = await supertest(createInboxApp(inbox, [])).get('/');

  expect(text).toContain('<strong>&lt;u&gt;Cedar Ridge</strong>');
});
