import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { Config } from '../config.js';
import { renderMailHtml, renderMailText, type MailContent } from './layout.js';

const SMTP_TIMEOUT_MS = 20_000;

export interface Mailer {
  /**
   * Returns `failed` when the server permanently refuses the recipient or the content. Throws when a retry may succeed.
   * Every attempt with one `mailId` has the same Message-ID, by which a mailbox can drop a duplicate.
   */
  sendMail(mailId: string, recipient: string, content: MailContent): Promise<'sent' | 'failed'>;
}

// This reply, and a 5xx reply to any other command such as AUTH, is a configuration fault that an operator can fix.
const AUTHENTICATION_REQUIRED = 530;
const permanentRefusalSchema = z.object({
  command: z.enum(['RCPT TO', 'DATA']),
  responseCode: z.number().refine((code) => code >= 500 && code !== AUTHENTICATION_REQUIRED),
});

export function createMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Config): Mailer {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail(mailId, recipient, content) {
      try {
        await transport.sendMail({
          messageId: `<${mailId}@${new URL(PUBLIC_URL).hostname}>`,
          from: MAIL_FROM,
          to: recipient,
          subject: content.subject,
          text: renderMailText(content),
          html: renderMailHtml(content),
        });
        return 'sent';
      } catch (error) {
        if (permanentRefusalSchema.safeParse(error).success) return 'failed';
        throw error;
      }
    },
  };
}
