import type { Pool } from 'pg';
import type { Clock } from '@/server/adapters/clock';
import type { Mailer } from '@/server/adapters/mailer';
import type { PushSender } from '@/server/adapters/pushSender';

export interface OutboxMessage {
  channel: 'email' | 'push';
  /** An e-mail address or a device token. */
  to: string;
  subject: string;
  text: string;
  at: string;
  data?: Record<string, unknown>;
  attachments?: { filename: string; byteCount: number }[];
}

export interface Outbox extends Mailer, PushSender {
  /** Newest first. */
  listMessages(): Promise<OutboxMessage[]>;
}

/** Stores e-mail and push messages instead of sending them. */
export function createOutbox(pool: Pool, clock: Clock): Outbox {
  async function storeMessage(message: Omit<OutboxMessage, 'at'>): Promise<void> {
    await pool.query('insert into dev.outbox (message) values ($1)', [
      { ...message, at: clock.now() },
    ]);
  }

  return {
    sendMail: ({ to, subject, text, attachments }) =>
      storeMessage({
        channel: 'email',
        to,
        subject,
        text,
        attachments: attachments?.map(({ filename, content }) => ({
          filename,
          byteCount: content.length,
        })),
      }),
    async sendPush({ token, title, body, data }) {
      await storeMessage({ channel: 'push', to: token, subject: title, text: body, data });
      return 'sent';
    },
    async listMessages() {
      const { rows } = await pool.query<{ message: OutboxMessage }>(
        'select message from dev.outbox order by id desc limit 500',
      );
      return rows.map(({ message }) => message);
    },
  };
}
