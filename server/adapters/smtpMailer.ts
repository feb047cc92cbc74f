import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Mailer } from './mailer';

export const smtpSettingsSchema = z.object({
  /** `smtps://user:password@host:465`, or `smtp://…:587`, which uses STARTTLS when offered. */
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// address' }),
  /** `parking@port.example` or `Port Parking <parking@port.example>`. */
  MAIL_FROM: z.string().regex(/\S@\S/, 'expected an e-mail address'),
  /** Applies to each step of a send. A one-time code's request waits for its mail. */
  SMTP_TIMEOUT_MS: z.coerce.number().int().min(1).default(8000),
});
export type SmtpSettings = z.output<typeof smtpSettingsSchema>;

// A 5xx for the login or the sender is left out: it is a wrong setting, and the mail should go out
// once the operator has fixed it. 530 is "authentication required", which some servers send late.
const permanentRefusalSchema = z.object({
  command: z.enum(['RCPT TO', 'DATA']),
  responseCode: z
    .int()
    .min(500)
    .refine((responseCode) => responseCode !== 530),
});

export function createSmtpMailer(settings: SmtpSettings, logger: Logger): Mailer {
  const transport = createTransport(
    {
      url: settings.SMTP_URL,
      dnsTimeout: settings.SMTP_TIMEOUT_MS,
      connectionTimeout: settings.SMTP_TIMEOUT_MS,
      greetingTimeout: settings.SMTP_TIMEOUT_MS,
      socketTimeout: settings.SMTP_TIMEOUT_MS,
      disableFileAccess: true,
      disableUrlAccess: true,
    },
    // The header keeps out-of-office responders from answering (RFC 3834).
    { from: settings.MAIL_FROM, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  return {
    async sendMail(message) {
      try {
        await transport.sendMail(message);
      } catch (error) {
        if (!permanentRefusalSchema.safeParse(error).success) throw error;
        logger.warn({ error }, 'Mail refused permanently');
      }
    },
  };
}
