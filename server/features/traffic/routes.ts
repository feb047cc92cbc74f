import { trafficEndpoints } from '@/contract/traffic';
import { defineRoute } from '@/server/http/route';
import { getTraffic } from './queries';

export const trafficRoutes = [defineRoute(trafficEndpoints.getTraffic, ({ db }) => getTraffic(db))];
