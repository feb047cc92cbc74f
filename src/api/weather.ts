import { weatherEndpoints } from '@/contract/weather';
import { baseApi } from './baseApi';
import { defineQuery } from './definitions';

export const { useGetWeatherQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({ getWeather: defineQuery(build, weatherEndpoints.getWeather) }),
});
