import { z } from 'zod';
import { defineJob } from '@/server/jobs/job';

export const autoBookJob = defineJob({
  name: 'auto_book_offer',
  payloadSchema: z.object({ entryId: z.string() }),
});
