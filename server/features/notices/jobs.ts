import { z } from 'zod';
import { idSchema } from '@/contract/primitives';
import { defineJob } from '@/server/jobs/job';

export const emailNoticeJob = defineJob({
  name: 'email_notice',
  payloadSchema: z.object({ noticeId: idSchema }),
});

export const pushNoticeJob = defineJob({
  name: 'push_notice',
  payloadSchema: z.object({ noticeId: idSchema, sessionId: idSchema }),
});
