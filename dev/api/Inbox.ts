import { waitUntil } from '../waitUntil';

const SINGLE_USE_CODE_PATTERN = /\b[A-Z0-9]{4,5}(?:-[A-Z0-9]{4,5})+\b/;

interface MailAttachment {
  filename: string;
  generatedFileName: string;
  contentType: string;
}

interface Mail {
  id: string;
  subject: string;
  to: { address: string }[];
  text: string;
  html?: string;
  attachments: MailAttachment[];
}

/** Reads the SMTP sink, which every test of a run shares: look mail up by a recipient that is unique to the test. */
export class Inbox {
  constructor(private readonly inboxUrl: string) {}

  /** Returns the mail to recipient, newest first. */
  async listMail(recipient: string): Promise<Mail[]> {
    // The default is arrival order. The sink's own sort uses the Date header, which ties within a second.
    const response = await fetch(`${this.inboxUrl}/api/email`);
    const allMail: Mail[] = await response.json();
    return allMail.filter((mail) => mail.to.some(({ address }) => address === recipient)).reverse();
  }

  /** Returns the newest mail to recipient whose subject or text matches pattern, once there is one. */
  waitForMail(recipient: string, pattern = /./): Promise<Mail> {
    return waitUntil(`mail to ${recipient} that matches ${pattern}`, async () => {
      const receivedMail = await this.listMail(recipient);
      return receivedMail.find(({ subject, text }) => pattern.test(subject) || pattern.test(text));
    });
  }

  async readFirstAttachment(mail: Mail): Promise<Buffer> {
    const [attachment] = mail.attachments;
    if (!attachment) {
      throw new Error(`The mail with subject "${mail.subject}" has no attachment.`);
    }
    const response = await fetch(`${this.inboxUrl}/api/email/${mail.id}/attachment/${attachment.generatedFileName}`);
    return Buffer.from(await response.arrayBuffer());
  }

  /** Returns the single-use code in the newest mail to recipient that has one. */
  async waitForCode(recipient: string): Promise<string> {
    const { text } = await this.waitForMail(recipient, SINGLE_USE_CODE_PATTERN);
    return text.match(SINGLE_USE_CODE_PATTERN)?.[0] ?? '';
  }
}
