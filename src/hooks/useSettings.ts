import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '@/contract/users';
import { applyLanguage } from '@/src/i18n';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { settingsChanged, type Settings } from '@/src/store/settingsSlice';

/** The settings of this device. `language` is the one in effect, never null. */
export function useSettings() {
  const dispatch = useAppDispatch();
  const { i18n } = useTranslation();
  const { units, theme } = useAppSelector((state) => state.settings);

  const changeSettings = useCallback(
    (change: Partial<Settings>) => {
      dispatch(settingsChanged(change));
      if (change.language !== undefined) applyLanguage(change.language);
    },
    [dispatch],
  );

  return { language: i18n.language as Language, units, theme, changeSettings };
}
