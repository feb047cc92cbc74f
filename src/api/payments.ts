import { receiptEndpoints } from '@/contract/receipts';
import { statementEndpoints } from '@/contract/statements';
import { baseApi } from './baseApi';
import { definePagedQuery, defineQuery } from './definitions';

const paymentsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listPayments: definePagedQuery(build, receiptEndpoints.listPayments, ['Payments']),
    getReceipt: defineQuery(build, receiptEndpoints.getReceipt, ['Payments']),
    getStatement: definePagedQuery(build, statementEndpoints.getStatement, ['Payments']),
  }),
});

export const { useListPaymentsInfiniteQuery, useGetReceiptQuery, useGetStatementInfiniteQuery } =
  paymentsApi;
