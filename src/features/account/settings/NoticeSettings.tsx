import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { notifyPrefsSchema, type NotifyPrefs } from '@/contract/users';
import { AppText, Banner, SectionBand, SwitchRow } from '@/src/components/common';
import { PushDeniedBanner, usePushPermission } from '@/src/features/notices';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { useToast } from '@/src/providers/ToastProvider';
import { useProfileActions } from '../useProfileActions';

/** Shows the new value while it is saved, and the stored one again if that fails. */
function NoticeSwitch({ kind, isEnabled }: { kind: keyof NotifyPrefs; isEnabled: boolean }) {
  const { t } = useTranslation();
  const { showErrorToast } = useToast();
  const { saveProfile } = useProfileActions();
  const isOffline = useIsOffline();
  const [pendingValue, setPendingValue] = useState<boolean>();

  function saveValue(value: boolean) {
    // Two requests for one switch could be applied out of order.
    if (pendingValue !== undefined) return;
    setPendingValue(value);
    void saveProfile({ notifyPrefs: { [kind]: value } })
      .catch(showErrorToast)
      .finally(() => setPendingValue(undefined));
  }

  return (
    <SwitchRow
      label={t(`settings.notices.${kind}.label`)}
      description={t(`settings.notices.${kind}.description`)}
      value={pendingValue ?? isEnabled}
      isDisabled={isOffline}
      onChange={saveValue}
    />
  );
}

export function NoticeSettings({ notifyPrefs }: { notifyPrefs: NotifyPrefs }) {
  const { t } = useTranslation();
  const { permission, requestPermission } = usePushPermission();
  return (
    <>
      <SectionBand title={t('settings.notices.title')} />
      {notifyPrefsSchema.keyof().options.map((kind) => (
        <NoticeSwitch key={kind} kind={kind} isEnabled={notifyPrefs[kind]} />
      ))}
      <View className="gap-3 px-4 pb-4 pt-1">
        {permission === 'undetermined' && (
          <Banner
            icon="notifications-outline"
            message={t('notices.pushPrompt.message')}
            action={{ label: t('notices.pushPrompt.action'), onPress: requestPermission }}
          />
        )}
        <PushDeniedBanner />
        <AppText variant="caption" color="secondary">
          {t('settings.notices.inboxNote')}
        </AppText>
      </View>
    </>
  );
}
