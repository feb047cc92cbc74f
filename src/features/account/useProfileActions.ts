import { useMemo } from 'react';
import { accountEndpoints, type ProfileChanges } from '@/contract/account';
import type { Profile } from '@/contract/auth';
import { accountApi } from '@/src/api/account';
import { callEndpoint } from '@/src/api/client';
import { useAppDispatch } from '@/src/store/hooks';
import { userUpdated } from '@/src/store/sessionSlice';

/** Each write answers with the whole profile, which is stored in place of a refetch. */
export function useProfileActions() {
  const dispatch = useAppDispatch();
  return useMemo(() => {
    function storeProfile(profile: Profile) {
      dispatch(accountApi.util.updateQueryData('getProfile', undefined, () => profile));
      dispatch(userUpdated(profile));
    }

    async function saveProfile(body: ProfileChanges) {
      storeProfile(await callEndpoint(accountEndpoints.updateProfile, { body }));
    }

    return { storeProfile, saveProfile };
  }, [dispatch]);
}
