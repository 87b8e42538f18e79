import { expect, it, onTestFinished } from 'vitest';
import { startSmtpSink } from '../../dev/inbox/smtp-sink.js';
import type { Mail } from './mail-sender.js';
import { createSmtpMailSender } from './smtp-mail-sender.js';

const MAIL_FROM = 'Gatepost <gatepost@example.org>';
const mail: Mail = {
  to: 'dana@example.org',
  subject: 'Résidence 王 🎉',
  text: 'Hello\n',
  html: '<p>Hello</p>\n',
};

async function sendThroughSink(sentMail: Mail) {
  const receivedMails: Mail[] = [];
  const sink = await startSmtpSink((received) => receivedMails.push(received));
  onTestFinished(sink.stop);
  await createSmtpMailSender(sink.smtpUrl, MAIL_FROM).sendMail(sentMail);
  return receivedMails;
}

it('delivers the subject, text and HTML over SMTP', async () => {
  expect(await sendThroughSink(mail)).toEqual([mail]);
});

it('replaces a line break in the subject, which would start a header', async () => {
  const receivedMails = await sendThroughSink({
    ...mail,
    subject: 'Cedar\r\nBcc: sam@example.org',
  });

  expect(receivedMails).toMatchObject([
    { subject: 'Cedar Bcc: sam@example.org' },
  ]);
});

it('rejects when the SMTP server has stopped', async () => {
  const sink = await startSmtpSink(() => {});
  await sink.stop();

  await expect(
    createSmtpMailSender(sink.smtpUrl, MAIL_FROM).sendMail(mail),
  ).rejects.toThrow('ECONNREFUSED');
});
