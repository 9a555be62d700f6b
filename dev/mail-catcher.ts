import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { htmlEscape } from 'escape-goat';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CaughtMessage {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
  readonly html: string;
}

/** A message is accepted once its listener has finished, and refused if that throws. */
export type MailListener = (message: CaughtMessage) => void | Promise<void>;

export interface MailCatcher {
  readonly smtpUrl: string;
  /** Shows the messages, newest first. `/messages` returns them as JSON. */
  readonly inboxUrl: string;
  stop(): Promise<void>;
}

function renderInbox(messages: readonly CaughtMessage[]): string {
  const articles = messages.map(
    ({ to, subject, text }) => htmlEscape`<hr><h2>${subject}</h2><p>To: ${to}</p><p>${text}</p>`,
  );
  return `<!doctype html><meta charset="utf-8"><meta http-equiv="refresh" content="3"><title>Mail catcher</title>
<body style="font-family:system-ui;max-width:40em;margin:2em auto"><h1>Mail catcher</h1>${articles.join('') || 'No mail yet.'}`;
}

/** Starts an SMTP server on loopback that keeps what it receives and delivers nothing. */
export async function startMailCatcher(onMessage?: MailListener): Promise<MailCatcher> {
  const messages: CaughtMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream)
        .then(async ({ subject = '', text = '', html }) => {
          const message = {
            to: envelope.rcptTo.map(({ address }) => address).join(', '),
            subject,
            text,
            html: html || '',
          };
          await onMessage?.(message);
          messages.unshift(message);
        })
        .then(() => done(), done);
    },
  });
  const inboxServer = createServer((request, response) => {
    const isJson = request.url === '/messages';
    response.setHeader('content-type', isJson ? 'application/json' : 'text/html');
    response.end(isJson ? JSON.stringify(messages) : renderInbox(messages));
  });

  const listeners = [smtpServer.listen(0, '127.0.0.1'), inboxServer.listen(0, '127.0.0.1')];
  await Promise.all(listeners.map((listener) => once(listener, 'listening')));
  const [smtpPort, inboxPort] = listeners.map((listener) => (listener.address() as AddressInfo).port);
  return {
    smtpUrl: `smtp://127.0.0.1:${smtpPort}`,
    inboxUrl: `http://127.0.0.1:${inboxPort}`,
    async stop() {
      inboxServer.close().closeAllConnections();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}
