import type { FakeProcessor } from '@/dev/server/fakeProcessor';
import type { ServerContext } from '@/server/context';

export interface SeedContext extends ServerContext {
  payments: FakeProcessor;
}

/** Steps share state only through the database, so that another process can resume after any. */
export interface SeedStep {
  /** The clock's reading while the step runs. */
  at: Date;
  run: (context: SeedContext) => Promise<unknown>;
}
