import { randomUUID } from 'node:crypto';
import type { PushSender } from '../../src/features/push/push-sender.js';
import type { Mail } from '../../src/mail/mail-sender.js';

interface MessageMetadata {
  id: string;
  receivedAt: Date;
}

interface Push {
  deviceToken: string;
  title: string;
  body: string;
  data: object;
}

/** What the server has sent since it started, newest first. */
export interface Inbox {
  mails: (Mail & MessageMetadata)[];
  pushes: (Push & MessageMetadata)[];
}

export function createInbox(): Inbox {
  return { mails: [], pushes: [] };
}

export function recordMail(inbox: Inbox, mail: Mail): void {
  inbox.mails.unshift({ ...createMetadata(), ...mail });
}

export function createRecordingPushSender(inbox: Inbox): PushSender {
  return {
    send(deviceToken, title, body, data) {
      inbox.pushes.unshift({
        ...createMetadata(),
        deviceToken,
        title,
        body,
        data,
      });
      return Promise.resolve();
    },
  };
}

function createMetadata(): MessageMetadata {
  return { id: randomUUID(), receivedAt: new Date() };
}
