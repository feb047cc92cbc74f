import { paymentMethodEndpoints } from '@/contract/paymentMethods';
import { baseApi } from './baseApi';
import { defineMutation, defineQuery } from './definitions';

const { listPaymentMethods, setDefaultPaymentMethod, removePaymentMethod } = paymentMethodEndpoints;

// Adding a method carries a card or bank number, so it goes through `callEndpoint`.
const paymentMethodsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listPaymentMethods: defineQuery(build, listPaymentMethods, ['PaymentMethods']),
    setDefaultPaymentMethod: defineMutation(build, setDefaultPaymentMethod, ['PaymentMethods']),
    removePaymentMethod: defineMutation(build, removePaymentMethod, ['PaymentMethods']),
  }),
});

export const {
  useListPaymentMethodsQuery,
  useSetDefaultPaymentMethodMutation,
  useRemovePaymentMethodMutation,
} = paymentMethodsApi;
