import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../src/mail/mail-sender.js';
import { LOOPBACK_HOST } from '../config.js';

interface SmtpSink {
  smtpUrl: string;
  stop(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port that passes each message to `onMail`. */
export async function startSmtpSink(
  onMail: (mail: Mail) => void,
): Promise<SmtpSink> {
  const smtpServer = new SMTPServer({
    authOptional: true,
    // Clients reject smtp-server's built-in certificate, which has expired.
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of session.envelope.rcptTo) {
          onMail({ to: address, subject, text, html: html || '' });
        }
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
