import { View } from 'react-native';
import { AppText, Icon, type IconName } from '@/src/components/common';

export function IconLine({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon name={icon} size={16} color="secondary" />
      </View>
      <AppText color="label" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
