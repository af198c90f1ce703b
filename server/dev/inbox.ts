import type { SmsMessage, SmsSender } from '../src/delivery/smsSender';

export interface ReceivedMessage {
  to: string;
  text: string;
  /** The sign-in code in `text`, if it holds one. */
  code: string | null;
}

/** The e-mails and text messages that the dev server has sent, newest first. */
export class Inbox {
  readonly messages: ReceivedMessage[] = [];

  constructor(
    private readonly onMessage?: (message: ReceivedMessage) => void,
  ) {}

  addMessage(to: string, text: string): void {
    const message = { to, text, code: /\b\d{6}\b/.exec(text)?.[0] ?? null };
    this.messages.unshift(message);
    this.onMessage?.(message);
  }

  findLatestMessage(to: string): ReceivedMessage | undefined {
    return this.messages.find(message => message.to === to);
  }
}

export class FakeSmsSender implements SmsSender {
  constructor(private readonly inbox: Inbox) {}

  async sendSms({ to, text }: SmsMessage): Promise<void> {
    this.inbox.addMessage(to, text);
  }
}
