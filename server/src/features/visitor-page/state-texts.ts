import type { Tone } from '../../pages/send-page.js';
import type { VisitorPass, VisitorPassState } from './find-visitor-pass.js';

interface StateTexts {
  heading: string;
  summary: string;
  statusLabel: string;
  tone: Tone;
  /** Replaces the QR code of an ended pass. */
  icon?: string;
  instruction: { icon: string; tone: Tone; title: string; detail: string };
}

export function getStateTexts({
  state,
  community,
  hostFirstName,
}: VisitorPass): StateTexts {
  const invitation = {
    heading: "You're invited",
    summary: `${hostFirstName ?? 'Your host'} is expecting you at ${community.name}.`,
  };
  const newPassInstruction: StateTexts['instruction'] = {
    icon: 'person',
    tone: 'accent',
    title: `Ask ${hostFirstName ?? 'your host'} for a new pass`,
    detail: 'It takes them a few taps in the app',
  };
  const textsByState: Record<VisitorPassState, StateTexts> = {
    valid: {
      ...invitation,
      statusLabel: 'Active',
      tone: 'success',
      instruction: {
        icon: 'scan',
        tone: 'accent',
        title: 'Show this code at the gate',
        detail: 'Turn your screen brightness up',
      },
    },
    not_started: {
      ...invitation,
      statusLabel: 'Upcoming',
      tone: 'info',
      instruction: {
        icon: 'clock',
        tone: 'info',
        title: "This pass hasn't started yet",
        detail: 'Show it at the gate once it does',
      },
    },
    outside_schedule: {
      ...invitation,
      statusLabel: 'Off hours',
      tone: 'warning',
      instruction: {
        icon: 'clock',
        tone: 'warning',
        title: "This pass won't work right now",
        detail: 'Show it during the hours above',
      },
    },
    exhausted: {
      heading: 'This pass is used up',
      summary: 'It has no uses left.',
      statusLabel: 'Used up',
      tone: 'neutral',
      icon: 'ticket',
      instruction: newPassInstruction,
    },
    expired: {
      heading: 'This pass has expired',
      summary: 'Its time has run out.',
      statusLabel: 'Expired',
      tone: 'neutral',
      icon: 'clock',
      instruction: newPassInstruction,
    },
    revoked: {
      heading: 'This pass was revoked',
      summary: 'It was canceled after it was sent.',
      statusLabel: 'Revoked',
      tone: 'danger',
      icon: 'ban',
      instruction: newPassInstruction,
    },
    // The text does not disclose the host's suspension to the visitor.
    suspended: {
      heading: "This pass isn't available",
      summary: "It can't be used at the moment.",
      statusLabel: 'Unavailable',
      tone: 'warning',
      icon: 'pause',
      instruction: {
        ...newPassInstruction,
        title: `Ask ${hostFirstName ?? 'your host'} how to get in`,
        detail: 'Check with them before you head over',
      },
    },
  };
  return textsByState[state];
}
