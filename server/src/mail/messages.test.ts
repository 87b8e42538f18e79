import { describe, expect, it } from 'vitest';
import { renderInviteMail, renderSignInCodeMail } from './messages.js';

const recipient = {
  to: 'dana@example.org',
  publicUrl: 'https://gate.example.org',
};
const invite = {
  ...recipient,
  name: 'Dana Kim',
  communityName: 'Cedar Ridge',
  inviterName: 'Priya Nair',
  appDownloadUrl: 'https://example.org/download',
};

it.each(['subject', 'text', 'html'] as const)(
  'includes the sign-in code in the %s',
  (part) => {
    const mail = renderSignInCodeMail({ ...recipient, signInCode: '048213' });

    expect(mail[part]).toContain('048213');
  },
);

describe.each(['text', 'html'] as const)('the %s of an invite', (part) => {
  it.each([
    'Cedar Ridge',
    'Priya Nair',
    'dana@example.org',
    'https://example.org/download',
  ])('contains %s', (expectedText) => {
    expect(renderInviteMail(invite)[part]).toContain(expectedText);
  });

  it('has no placeholder for a missing name, inviter or download URL', () => {
    const mail = renderInviteMail({
      ...invite,
      name: null,
      inviterName: null,
      appDownloadUrl: undefined,
    });

    expect(mail[part]).not.toMatch(/null|undefined/);
  });
});

it('escapes names in the HTML of an invite', () => {
  const mail = renderInviteMail({
    ...invite,
    name: '<u>Dana',
    communityName: '<u>Cedar',
    inviterName: '<u>Priya',
  });

  expect(mail.html).not.toContain('<u>');
});
