import { promisify } from 'node:util';
import { json, type Request, type Response } from 'express';
import type { z } from 'zod';
import type { Endpoint } from '@/contract/endpoint';
import { collectFieldErrors, mapIssueToFieldError } from '@/contract/errors';
import { createValidationError, requireFound } from './ApiError';

const MAX_JSON_BODY_BYTES = 256 * 1024;
const MAX_REPORTED_FIELDS = 100;

const readJsonBody = promisify(json({ limit: MAX_JSON_BODY_BYTES }));

/** Parses `input`, or throws a 400 that lists the invalid fields. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: mapIssueToFieldError });
  if (result.success) return result.data;
  const fields = Object.entries(collectFieldErrors(result.error)).slice(0, MAX_REPORTED_FIELDS);
  throw createValidationError(Object.fromEntries(fields));
}

/** Reads and validates each request part that `endpoint` declares. */
export async function readRequestInput(endpoint: Endpoint, request: Request, response: Response) {
  const { params, query, headers, body } = endpoint;
  if (body) await readJsonBody(request, response);
  return {
    params: params && requireFound(params.safeParse(request.params).data, 'Resource'),
    query: query && parseInput(query, request.query),
    headers: headers && parseInput(headers, request.headers),
    // Express 5 leaves the body undefined when the request has none.
    body: body && parseInput(body, request.body ?? {}),
  };
}
