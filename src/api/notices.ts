import { noticeEndpoints } from '@/contract/notices';
import { baseApi } from './baseApi';
import { defineMutation, definePagedQuery, defineQuery } from './definitions';

const noticesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listNotices: definePagedQuery(build, noticeEndpoints.listNotices, ['Notices']),
    getInboxSummary: defineQuery(build, noticeEndpoints.getInboxSummary, ['Notices']),
    markNoticesRead: defineMutation(build, noticeEndpoints.markNoticesRead, ['Notices']),
  }),
});

export const { useListNoticesInfiniteQuery, useGetInboxSummaryQuery, useMarkNoticesReadMutation } =
  noticesApi;
