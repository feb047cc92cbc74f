import { terminalEndpoints } from '@/contract/terminals';
import { baseApi } from './baseApi';
import { defineMutation, defineQuery } from './definitions';

export const terminalsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listTerminals: defineQuery(build, terminalEndpoints.listTerminals, ['Terminals']),
    getTerminal: defineQuery(build, terminalEndpoints.getTerminal, ['Terminals']),
    // A form filled from the cache would save old values over a colleague's edit.
    getEditableTerminal: defineQuery(build, terminalEndpoints.getTerminal, [], {
      isTransient: true,
    }),
    createTerminal: defineMutation(build, terminalEndpoints.createTerminal, ['Terminals']),
    updateTerminal: defineMutation(build, terminalEndpoints.updateTerminal, ['Terminals']),
    postTerminalNotice: defineMutation(build, terminalEndpoints.postTerminalNotice, ['Terminals']),
    clearTerminalNotice: defineMutation(build, terminalEndpoints.clearTerminalNotice, [
      'Terminals',
    ]),
  }),
});

export const {
  useListTerminalsQuery,
  useGetTerminalQuery,
  useGetEditableTerminalQuery,
  useCreateTerminalMutation,
  useUpdateTerminalMutation,
  usePostTerminalNoticeMutation,
  useClearTerminalNoticeMutation,
} = terminalsApi;
