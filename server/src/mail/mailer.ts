import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { renderMailHtml, renderMailText, type MailContent } from './layout.js';

const SMTP_TIMEOUT_MS = 20_000;

export interface Mailer {
  /** Returns `failed` when the server refuses the recipient permanently. Throws when a retry may succeed. */
  sendMail(recipient: string, content: MailContent): Promise<'sent' | 'failed'>;
}

// A 5xx reply to any other command, such as AUTH or MAIL FROM, is a configuration fault that an operator can fix.
const rejectedRecipientSchema = z.object({ command: z.literal('RCPT TO'), responseCode: z.number().min(500) });

export function createMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail(recipient, content) {
      try {
        await transport.sendMail({
          from: senderAddress,
          to: recipient,
          subject: content.subject,
          text: renderMailText(content),
          html: renderMailHtml(content),
        });
        return 'sent';
      } catch (error) {
        if (rejectedRecipientSchema.safeParse(error).success) return 'failed';
        throw error;
      }
    },
  };
}
