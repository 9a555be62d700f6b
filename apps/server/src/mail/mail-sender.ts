import { createTransport } from 'nodemailer';
import type { Settings } from '../settings.ts';

/** With nodemailer's defaults, a server that hangs would hold a job worker for ten minutes. */
const SMTP_TIMEOUTS_MS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };

export interface MailMessage {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
  readonly html: string;
}

export interface MailSender {
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailSender({
  smtpUrl,
  mailFrom,
}: Pick<Settings, 'smtpUrl' | 'mailFrom'>): MailSender {
  const transport = createTransport({ url: smtpUrl, ...SMTP_TIMEOUTS_MS }, { from: mailFrom });
  return {
    async sendMail({ to, ...content }) {
      // The object form is one recipient; a string would be parsed as an address list.
      await transport.sendMail({ to: { name: '', address: to }, ...content });
    },
  };
}
