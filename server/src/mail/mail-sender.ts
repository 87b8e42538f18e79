export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailSender {
  /** Resolves when the mail server accepts the message, and rejects otherwise. */
  sendMail(mail: Mail): Promise<void>;
}
