import type { Logger } from 'pino';
import { z } from 'zod';
import type { HyperswitchSettings } from './settings';

const NOT_FOUND_CODE = 'HE_02';
const LOCKED_CODE = 'HE_00';

// Only the code is read, because Hyperswitch's messages can quote the request.
const errorBodySchema = z.object({
  error: z.object({ code: z.string().regex(/^[A-Z]{2}_\d{2}$/) }),
});

interface Reply {
  description: string;
  status: number;
  body: unknown;
  errorCode: string | undefined;
}

export interface HyperswitchClient {
  /** Resolves with null when Hyperswitch refuses the call. The object's state must then be retrieved. */
  sendCommand<Result>(
    path: string,
    body: object,
    schema: z.ZodType<Result>,
  ): Promise<Result | null>;
  /** Resolves with null when the object does not exist. */
  retrieveObject<Result>(path: string, schema: z.ZodType<Result>): Promise<Result | null>;
  /** Also resolves when the object does not exist. */
  deleteObject(path: string): Promise<void>;
}

function parseReply<Result>(
  { description, status, body }: Reply,
  schema: z.ZodType<Result>,
): Result {
  if (status !== 200) throw new Error(description);
  const result = schema.safeParse(body);
  if (!result.success) throw new Error(`${description} and an unexpected body`);
  return result.data;
}

/** A proxy's 404, or one for an unknown URL, says nothing about the object. */
function isNotFound({ status, errorCode }: Reply): boolean {
  return status === 404 && errorCode === NOT_FOUND_CODE;
}

/** A lock means that another call for the same object is still running, so it is no refusal. */
function isRefusal({ status, errorCode }: Reply): boolean {
  return status >= 400 && status < 500 && errorCode !== undefined && errorCode !== LOCKED_CODE;
}

/** Create one client for each adapter call: its requests share one timeout. */
export function createHyperswitchClient(
  settings: HyperswitchSettings,
  logger: Logger,
): HyperswitchClient {
  const baseUrl = settings.HYPERSWITCH_URL.replace(/\/$/, '');
  const signal = AbortSignal.timeout(settings.HYPERSWITCH_TIMEOUT_MS);

  async function sendRequest(method: string, path: string, requestBody?: object): Promise<Reply> {
    const response = await fetch(baseUrl + path, {
      method,
      headers: { 'api-key': settings.HYPERSWITCH_API_KEY, 'content-type': 'application/json' },
      body: JSON.stringify(requestBody),
      // Following a redirect would send the key and the card number to another address.
      redirect: 'error',
      signal,
    });
    // The error of JSON.parse quotes the body. parseReply reports a missing body without it.
    const body: unknown = await response.json().catch(() => undefined);
    const errorCode = errorBodySchema.safeParse(body).data?.error.code;
    const description = `Hyperswitch answered ${method} ${path} with status ${response.status}${errorCode ? ` (${errorCode})` : ''}`;
    return { description, status: response.status, body, errorCode };
  }

  return {
    async sendCommand(path, body, schema) {
      const reply = await sendRequest('POST', path, body);
      if (!isRefusal(reply)) return parseReply(reply, schema);
      logger.warn(reply.description);
      return null;
    },
    async retrieveObject(path, schema) {
      const reply = await sendRequest('GET', `${path}?force_sync=true`);
      return isNotFound(reply) ? null : parseReply(reply, schema);
    },
    async deleteObject(path) {
      const reply = await sendRequest('DELETE', path);
      if (!isNotFound(reply)) parseReply(reply, z.object({ deleted: z.literal(true) }));
    },
  };
}
