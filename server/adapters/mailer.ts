export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

export interface Mailer {
  /** Rejects when a retry could succeed. */
  sendMail(message: MailMessage): Promise<void>;
}
