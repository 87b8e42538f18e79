import { createTransport } from 'nodemailer';
import type { MailSender } from './mail-sender.js';

// Below the app's 15 s request timeout, so that an unresponsive mail server
// reaches the user as a send error. Nodemailer's defaults are minutes.
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailSender(
  smtpUrl: string,
  mailFrom: string,
): MailSender {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, ...content }) {
      // An address object is one recipient; a string is parsed as a list.
      await transport.sendMail({
        ...content,
        from: mailFrom,
        to: { name: '', address: to },
      });
    },
  };
}
