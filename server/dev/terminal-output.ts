import type { Mail } from '../src/mail/mail-sender.js';
import { LOOPBACK_HOST, PREVIEW_URL, type DevConfig } from './config.js';
import { TEST_LOGINS } from './seed/members.js';

const SIMULATOR_URL = `http://${LOOPBACK_HOST}:4002`;

export function printAddresses(config: DevConfig): void {
  console.log(`
Gatepost is running

  Preview     ${PREVIEW_URL}
  Inbox       http://${LOOPBACK_HOST}:${config.inboxPort}
  Simulator   ${SIMULATOR_URL}
  API         ${config.publicUrl}
`);
}

export function printTestLogins(): void {
  const lines = TEST_LOGINS.map(
    ({ email, description }) => `  ${email.padEnd(22)}${description}`,
  );
  console.log(
    `Test logins (each code appears here and in the inbox)\n\n${lines.join('\n')}\n`,
  );
}

/** Prints the code of a sign-in mail, whose subject starts with it. */
export function printSignInCode({ to, subject }: Mail): void {
  const signInCode = /^\d{6}\b/.exec(subject)?.[0];
  if (signInCode) {
    console.log(`Sign-in code for ${to}: ${signInCode}`);
  }
}
