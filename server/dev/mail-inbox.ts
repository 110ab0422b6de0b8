import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: Date;
}

export interface MailInbox {
  smtpUrl: string;
  /** Oldest first. */
  messages: InboxMessage[];
  /** While set, each recipient is refused with this SMTP reply code: 4xx is temporary, 5xx permanent. */
  failureCode?: number;
  close(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port that keeps its messages in memory. */
export async function startMailInbox(): Promise<MailInbox> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo(_address, _session, callback) {
      if (inbox.failureCode === undefined) return callback();
      callback(Object.assign(new Error('Recipient refused'), { responseCode: inbox.failureCode }));
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const to = session.envelope.rcptTo.map((recipient) => recipient.address).join(', ');
        inbox.messages.push({ to, subject, text, html: html || '', receivedAt: new Date() });
        callback();
      }, callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const inbox: MailInbox = {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages: [],
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return inbox;
}
