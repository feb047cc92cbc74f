import { promisify } from 'node:util';
import { raw } from 'express';
import { paymentWebhookEndpoints } from '@/contract/payments';
import { ApiError } from '@/server/http/ApiError';
import { defineRoute } from '@/server/http/route';
import { queueWebhookChecks } from './recovery';

const readRawBody = promisify(raw({ type: () => true, limit: '256kb' }));

export const paymentWebhookRoutes = [
  defineRoute(
    paymentWebhookEndpoints.receivePaymentWebhook,
    async (context, { httpRequest, httpResponse }) => {
      await readRawBody(httpRequest, httpResponse);
      const rawBody: unknown = httpRequest.body;
      const subject =
        Buffer.isBuffer(rawBody) && context.payments.parseWebhook(rawBody, httpRequest.headers);
      if (!subject) throw new ApiError('unauthenticated', 'The webhook signature is invalid');
      await queueWebhookChecks(context, subject);
    },
  ),
];
