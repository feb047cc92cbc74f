import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { SERVER_TIME_HEADER } from '@/contract/endpoint';
import type { ServerContext } from './context';
import { ApiError } from './http/ApiError';
import { createApiRouter } from './http/apiRouter';
import { createErrorHandler } from './http/errorHandler';
import { createAddressRateLimiter } from './http/rateLimits';
import { allRoutes } from './routes';

// Compressing a body this small costs more time than it saves.
const SINGLE_PACKET_BYTES = 1400;

export function createServer(context: ServerContext, routes = allRoutes): Express {
  const app = express();
  app.set('trust proxy', context.settings.TRUST_PROXY_HOPS);
  // Express would also hash the responses that may not be cached.
  app.disable('etag');
  app.use(helmet());
  app.use((_request, response, next) => {
    response.setHeader(SERVER_TIME_HEADER, context.clock.now().toISOString());
    next();
  });
  app.use(createAddressRateLimiter(context.settings.REQUESTS_PER_MINUTE));
  app.use(compression({ threshold: SINGLE_PACKET_BYTES }));
  app.use('/api', createApiRouter(context, routes));
  app.use(() => {
    throw new ApiError('not_found', 'Route not found');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
