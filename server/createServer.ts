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

export function createServer(context: ServerContext, routes = allRoutes): Express {
  const app = express();
  app.set('trust proxy', context.settings.TRUST_PROXY_HOPS);
  app.use(helmet());
  app.use((_request, response, next) => {
    response.setHeader(SERVER_TIME_HEADER, context.clock.now().toISOString());
    next();
  });
  app.use(createAddressRateLimiter(context.settings.REQUESTS_PER_MINUTE));
  app.use(compression());
  app.use('/api', createApiRouter(context, routes));
  app.use(() => {
    throw new ApiError('not_found', 'Route not found');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
