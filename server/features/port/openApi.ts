import { z } from 'zod';
import type { Endpoint } from '@/contract/endpoint';
import { allEndpoints } from '@/contract/endpoints';
import { errorBodySchema } from '@/contract/errors';
import { version } from '@/package.json';

function toJsonSchema(schema: z.ZodType, io: 'input' | 'output') {
  const jsonSchema = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  delete jsonSchema.$schema;
  return jsonSchema;
}

function describeJson(schema: z.ZodType, io: 'input' | 'output') {
  return { 'application/json': { schema: toJsonSchema(schema, io) } };
}

function describeParameters(
  schema: z.ZodObject | undefined,
  location: 'path' | 'query' | 'header',
) {
  if (!schema) return [];
  const { properties = {}, required = [] } = toJsonSchema(schema, 'input');
  return Object.entries(properties).map(([name, propertySchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: propertySchema,
  }));
}

function describeRequestBody({ body, rawRequestTypes }: Endpoint) {
  if (body) return { content: describeJson(body, 'input') };
  return (
    rawRequestTypes && { content: Object.fromEntries(rawRequestTypes.map((type) => [type, {}])) }
  );
}

function describeSuccess({ response, fileResponseType, status }: Endpoint) {
  const fileContent = fileResponseType ? { [fileResponseType]: {} } : undefined;
  const content = response ? describeJson(response, 'output') : fileContent;
  return { [status ?? (content ? 200 : 204)]: { description: 'Success', content } };
}

function describeOperation(operationId: string, endpoint: Endpoint) {
  return {
    operationId,
    summary: endpoint.summary,
    tags: [endpoint.access],
    security: endpoint.access === 'guest' ? [] : [{ bearerToken: [] }],
    parameters: [
      ...describeParameters(endpoint.params, 'path'),
      ...describeParameters(endpoint.query, 'query'),
      ...describeParameters(endpoint.headers, 'header'),
    ],
    requestBody: describeRequestBody(endpoint),
    responses: { ...describeSuccess(endpoint), default: { $ref: '#/components/responses/Error' } },
  };
}

function buildDocument() {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const [operationId, endpoint] of Object.entries<Endpoint>(allEndpoints)) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method]: describeOperation(operationId, endpoint) };
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'Drayside',
      version,
      description: 'Operations are tagged with the role that they need.',
    },
    servers: [{ url: '/api' }],
    paths,
    components: {
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      responses: {
        Error: { description: 'Error', content: describeJson(errorBodySchema, 'output') },
      },
    },
  };
}

let cachedDocument: ReturnType<typeof buildDocument> | undefined;

export function getOpenApiDocument() {
  cachedDocument ??= buildDocument();
  return cachedDocument;
}
