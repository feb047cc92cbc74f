import { createMockApi } from '@/test/mock/createMockApi';

/** Started for each test file, and reset to the canned replies before each test. */
export const mockApi = createMockApi();
