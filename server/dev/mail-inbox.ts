import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { getListeningPort } from './listening-port.js';

interface InboxMessage {
  messageId: string;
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
  /** While set, each message is refused with this code after its content was sent. */
  dataFailureCode?: number;
  close(): Promise<void>;
}

function createSmtpError(responseCode: number): Error {
  return Object.assign(new Error('Refused'), { responseCode });
}

/** Starts an SMTP server on a free loopback port that keeps its messages in memory. */
export async function startMailInbox(): Promise<MailInbox> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo(_address, _session, callback) {
      callback(inbox.failureCode ? createSmtpError(inbox.failureCode) : undefined);
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(({ messageId = '', subject = '', text = '', html }) => {
        if (inbox.dataFailureCode) return callback(createSmtpError(inbox.dataFailureCode));
        const to = session.envelope.rcptTo.map((recipient) => recipient.address).join(', ');
        inbox.messages.push({ messageId, to, subject, text, html: html || '', receivedAt: new Date() });
        callback();
      }, callback);
    },
  });
  // A client that is killed resets its connection, which must not end the process.
  server.on('error', (error) => console.warn(`Mail inbox: ${error.message}`));
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const inbox: MailInbox = {
    smtpUrl: `smtp://127.0.0.1:${getListeningPort(listener)}`,
    messages: [],
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return inbox;
}
