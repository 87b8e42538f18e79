import { renderTemplate } from '../pages/templates.js';
import type { Mail } from './mail-sender.js';

interface SignInCodeMailInput {
  to: string;
  signInCode: string;
  publicUrl: string;
}

interface InviteMailInput {
  to: string;
  name?: string | null;
  communityName: string;
  inviterName?: string | null;
  appDownloadUrl?: string | null;
  publicUrl: string;
}

export function renderSignInCodeMail(input: SignInCodeMailInput): Mail {
  const subject = `${input.signInCode} is your Gatepost code`;
  return {
    to: input.to,
    subject,
    text: joinParagraphs([
      `Your Gatepost code is ${input.signInCode}`,
      'Enter this code to continue. It works once, for 10 minutes. Keep it to yourself: anyone who has it can sign in as you.',
      "Didn't ask for a code? You can ignore this email.",
    ]),
    html: renderTemplate('mail/sign-in-code', { ...input, subject }),
  };
}

export function renderInviteMail(input: InviteMailInput): Mail {
  const { to, name, communityName, appDownloadUrl } = input;
  const inviterName = input.inviterName ?? 'Your community manager';
  const greeting = name ? `Hi ${name},` : 'Hello,';
  const subject = `You're invited to ${communityName} on Gatepost`;
  return {
    to,
    subject,
    text: joinParagraphs([
      greeting,
      `${inviterName} invited you to ${communityName} on Gatepost. Open the gate from your phone, and send your guests a pass.`,
      appDownloadUrl
        ? `1. Get the Gatepost app: ${appDownloadUrl}`
        : '1. Get the Gatepost app. Your manager can tell you where.',
      `2. Sign in with ${to}. No password: we email you a code.`,
      "This invite works for 14 days. Weren't expecting it? You can ignore this email.",
    ]),
    html: renderTemplate('mail/invite', {
      ...input,
      inviterName,
      greeting,
      subject,
    }),
  };
}

function joinParagraphs(paragraphs: string[]): string {
  return `${paragraphs.join('\n\n')}\n`;
}
