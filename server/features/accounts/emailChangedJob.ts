import { z } from 'zod';
import { languageSchema } from '@/contract/users';
import type { ServerContext } from '@/server/context';
import { defineJob } from '@/server/jobs/job';
import { renderEmailChangedMail } from './accountMail';

const payloadSchema = z.object({ previousEmail: z.string(), language: languageSchema });

export const emailChangedJob = defineJob({ name: 'send_email_changed_mail', payloadSchema });

export function sendEmailChangedMail(
  { mail, settings }: ServerContext,
  { previousEmail, language }: z.infer<typeof payloadSchema>,
): Promise<void> {
  return mail.sendMail({
    to: previousEmail,
    ...renderEmailChangedMail(language, settings.SUPPORT_EMAIL),
  });
}
