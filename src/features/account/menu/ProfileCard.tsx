import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { User } from '@/contract/users';
import { AppText, Card, Icon } from '@/src/components/common';

export function ProfileCard({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Profile')}>
      <View className="flex-row items-center gap-3">
        <View className="h-14 w-14 items-center justify-center rounded-full bg-primary-tint">
          <Icon name="person" size={26} color="primary" />
        </View>
        <View className="flex-1 gap-0.5">
          <AppText variant="title" numberOfLines={2}>
            {user.name}
          </AppText>
          <AppText variant="caption" color="label" numberOfLines={2}>
            {[t(`auth.roles.${user.role}`), user.company].filter(Boolean).join(' · ')}
          </AppText>
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {user.email}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="hint" />
      </View>
    </Card>
  );
}
