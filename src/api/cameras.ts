import { cameraEndpoints } from '@/contract/cameras';
import { baseApi } from './baseApi';
import { defineQuery } from './definitions';

export const { useListCamerasQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listCameras: defineQuery(build, cameraEndpoints.listCameras, ['Cameras']),
  }),
});

export const TRAFFIC_CAMERAS = { query: { kind: 'traffic' } } as const;
