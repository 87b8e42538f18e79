import { expect } from '@playwright/test';

const SIGN_IN_CODE_PATTERN = /^\d{6}\b/;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

interface Push {
  deviceToken: string;
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface Messages {
  mails: Mail[];
  pushes: Push[];
}

/** The mail and pushes that the server has sent, newest first. */
export class Inbox {
  constructor(private readonly fetchMessages: () => Promise<Messages>) {}

  async listMails(email: string): Promise<Mail[]> {
    const { mails } = await this.fetchMessages();
    return mails.filter((mail) => mail.to === email);
  }

  async listPushes(): Promise<Push[]> {
    return (await this.fetchMessages()).pushes;
  }

  /** Runs `requestCode`, and returns the code that it causes to be sent. */
  async receiveSignInCode(
    email: string,
    requestCode: () => Promise<unknown>,
  ): Promise<string> {
    const previousCount = (await this.listSignInCodes(email)).length;
    await requestCode();
    await expect
      .poll(() => this.listSignInCodes(email), `sign-in code sent to ${email}`)
      .toHaveLength(previousCount + 1);
    const [newestCode = ''] = await this.listSignInCodes(email);
    return newestCode;
  }

  private async listSignInCodes(email: string): Promise<string[]> {
    const mails = await this.listMails(email);
    return mails.flatMap(
      (mail) => SIGN_IN_CODE_PATTERN.exec(mail.subject) ?? [],
    );
  }
}
