import type { MailSender } from '../src/mail/mail-sender.js';

type Mail = Parameters<MailSender['sendMail']>[0];

export class FakeMailSender implements MailSender {
  mails: Mail[] = [];
  /** When set, sendMail rejects with it. */
  error?: Error;

  async sendMail(mail: Mail) {
    if (this.error) {
      throw this.error;
    }
    this.mails.push(mail);
  }

  getSignInCode(email: string) {
    return this.mails
      .findLast((mail) => mail.to === email)
      ?.text.match(/\b\d{6}\b/)?.[0];
  }
}
