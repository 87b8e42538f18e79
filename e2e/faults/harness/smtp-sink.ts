import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { Inbox, type Mail } from '../../harness/inbox.js';

/** A loopback SMTP server that can be paused, and restarted on the same port. */
export class SmtpSink {
  readonly inbox = new Inbox(() =>
    Promise.resolve({ mails: this.mails, pushes: [] }),
  );
  private readonly mails: Mail[] = [];
  private readonly events = new EventEmitter();
  private isPaused = false;
  private port = 0;
  private server: SMTPServer | undefined;

  get url(): string {
    return `smtp://127.0.0.1:${this.port}`;
  }

  async start(): Promise<void> {
    this.server = new SMTPServer({
      authOptional: true,
      // Clients reject smtp-server's built-in certificate, which has expired.
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData: (stream, { envelope }, callback) => {
        this.receiveMail(stream, envelope.rcptTo[0].address).then(
          () => callback(),
          callback,
        );
      },
    });
    // A killed server instance resets its connections.
    this.server.on('error', () => undefined);
    const listener = this.server.listen(this.port, '127.0.0.1');
    await once(listener, 'listening');
    this.port = (listener.address() as AddressInfo).port;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.server?.close(resolve));
  }

  /** Records mail, but withholds the confirmation from its sender until `resume`. */
  pause(): void {
    this.isPaused = true;
  }

  resume(): void {
    this.isPaused = false;
    this.events.emit('resume');
  }

  private async receiveMail(stream: Readable, to: string): Promise<void> {
    const { subject = '', text = '', html } = await simpleParser(stream);
    this.mails.unshift({ to, subject, text, html: html || '' });
    if (this.isPaused) await once(this.events, 'resume');
  }
}
