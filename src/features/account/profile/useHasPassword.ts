import { accountApi } from '@/src/api/account';

/** Reads the profile that `useProfileSync` keeps loaded. Until it loads, a password is assumed. */
export function useHasPassword(): boolean {
  return accountApi.endpoints.getProfile.useQueryState().currentData?.hasPassword ?? true;
}
