import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, MenuRow, Screen, ScreenScroll, SectionBand } from '@/src/components/common';
import { APP_NAME } from '@/src/constants/app';
import { usePort } from '@/src/hooks/usePort';
import { useSession } from '@/src/hooks/useSession';
import { ProfileCard } from './ProfileCard';
import { RoleMenu } from './RoleMenu';
import { SignInCard } from './SignInCard';
import { SignOutRow } from './SignOutRow';
import { SupportRow } from './SupportRow';

export function AccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const port = usePort();

  return (
    <Screen title={t('shell.tabs.Account')}>
      <ScreenScroll isPadded={false}>
        <View className="p-4">{user ? <ProfileCard user={user} /> : <SignInCard />}</View>
        {user && <RoleMenu role={user.role} />}
        <SectionBand />
        <MenuRow
          icon="settings-outline"
          label={t('settings.title')}
          description={t(user ? 'settings.summary' : 'settings.guestSummary')}
          onPress={() => navigation.navigate('Settings')}
        />
        <SupportRow />
        {user && <SignOutRow />}
        <AppText variant="caption" color="secondary" className="px-4 pt-4 text-center">
          {APP_NAME} {Constants.expoConfig?.version} · {port.name}
        </AppText>
      </ScreenScroll>
    </Screen>
  );
}
