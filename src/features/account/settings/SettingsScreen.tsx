import { useTranslation } from 'react-i18next';
import { MenuRow, Screen, ScreenScroll, SectionBand } from '@/src/components/common';
import { useSession } from '@/src/hooks/useSession';
import type { ScreenProps } from '@/src/navigation/routes';
import { DisplaySettings } from './DisplaySettings';
import { NoticeSettings } from './NoticeSettings';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { user } = useSession();
  return (
    <Screen title={t('settings.title')}>
      <ScreenScroll isPadded={false}>
        <DisplaySettings />
        {user && (
          <>
            <NoticeSettings notifyPrefs={user.notifyPrefs} />
            <SectionBand title={t('shell.tabs.Account')} />
            <MenuRow
              icon="person-outline"
              label={t('settings.profile.label')}
              description={t('settings.profile.description')}
              onPress={() => navigation.navigate('Profile')}
            />
            <MenuRow
              isDestructive
              icon="trash-outline"
              label={t('account.deletion.title')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}
