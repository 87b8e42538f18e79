import type { PushData, PushSender } from '../src/features/push/push-sender.js';

export interface RecordedPush {
  deviceToken: string;
  title: string;
  body: string;
  data: PushData;
}

const ALL_DEVICES = '*';

/** Records pushes. Without a deviceToken, failWith and delaySends apply to all devices. */
export class FakePushSender implements PushSender {
  /** Every call of send, whatever its outcome. */
  readonly attempts: RecordedPush[] = [];
  /** The pushes that were accepted. */
  readonly messages: RecordedPush[] = [];
  private readonly errors = new Map<string, Error>();
  private readonly delays = new Map<string, Promise<void>>();

  async send(
    deviceToken: string,
    title: string,
    body: string,
    data: PushData,
  ): Promise<void> {
    const push = { deviceToken, title, body, data };
    this.attempts.push(push);
    await (this.delays.get(deviceToken) ?? this.delays.get(ALL_DEVICES));
    const error = this.errors.get(deviceToken) ?? this.errors.get(ALL_DEVICES);
    if (error) {
      throw error;
    }
    this.messages.push(push);
  }

  /** Rejects each send until clearFaults is called. */
  failWith(error: Error, deviceToken = ALL_DEVICES): void {
    this.errors.set(deviceToken, error);
  }

  /** Keeps each send pending until the returned function is called. */
  delaySends(deviceToken = ALL_DEVICES): () => void {
    let resumeSends = (): void => {};
    this.delays.set(
      deviceToken,
      new Promise((resolve) => (resumeSends = resolve)),
    );
    return resumeSends;
  }

  /** Later sends succeed immediately. Sends that are pending stay pending. */
  clearFaults(): void {
    this.errors.clear();
    this.delays.clear();
  }
}
