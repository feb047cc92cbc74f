import type { PushPlatform } from '@/contract/notices';

export interface PushMessage {
  platform: PushPlatform;
  /** The device's own APNs or FCM token. */
  token: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
  /** The phone shows one notification for each value, so a repeated send replaces the first. */
  collapseId: string;
  /** How long the platform may hold the message for a phone that has no signal. */
  ttlSeconds: number;
}

/** `rejected` is a permanent refusal that does not prove the token invalid. */
export type PushResult = 'sent' | 'token_invalid' | 'rejected';

export interface PushSender {
  /** Rejects when a retry could succeed. */
  sendPush(message: PushMessage): Promise<PushResult>;
}

export interface ClosablePushSender extends PushSender {
  close(): Promise<void>;
}
