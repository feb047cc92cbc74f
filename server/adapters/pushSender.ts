export interface PushMessage {
  platform: 'ios' | 'android';
  /** The device's own APNs or FCM token. */
  token: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
  /** How long the platform may hold the message for a phone that has no signal. */
  ttlSeconds: number;
}

export interface PushSender {
  /** Rejects when a retry could succeed. */
  sendPush(message: PushMessage): Promise<'sent' | 'token_invalid' | 'rejected'>;
}
