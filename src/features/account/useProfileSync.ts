import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';
import type { Language } from '@/contract/users';
import { useGetProfileQuery } from '@/src/api/account';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { useSession } from '@/src/hooks/useSession';
import { useSettings } from '@/src/hooks/useSettings';
import { getDeviceLanguage } from '@/src/i18n';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { userUpdated } from '@/src/store/sessionSlice';
import { useProfileActions } from './useProfileActions';

/** The server writes notices and receipts in the account's language, so it follows the app's. */
function useLanguageSync(accountLanguage: Language | undefined): void {
  const { changeSettings } = useSettings();
  const { saveProfile } = useProfileActions();
  const isOffline = useIsOffline();
  const chosenLanguage = useAppSelector((state) => state.settings.language);

  useEffect(() => {
    const language = chosenLanguage ?? getDeviceLanguage();
    if (!accountLanguage || accountLanguage === language) return;
    if (!chosenLanguage && language === 'en') {
      // English is also the fallback, so it says less about the user than their account does.
      changeSettings({ language: accountLanguage });
    } else if (!isOffline) {
      saveProfile({ language }).catch(() => {
        // The next reconnection or launch tries again.
      });
    }
  }, [accountLanguage, chosenLanguage, isOffline, changeSettings, saveProfile]);
}

/** Refreshes the session's user at launch, on foreground and on reconnection. */
export function useProfileSync(): void {
  const dispatch = useAppDispatch();
  const { isSignedIn } = useSession();
  const profile = useGetProfileQuery(isSignedIn ? undefined : skipToken).currentData;

  useEffect(() => {
    if (profile) dispatch(userUpdated(profile));
  }, [profile, dispatch]);
  useLanguageSync(profile?.language);
}
