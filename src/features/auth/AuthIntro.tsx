import { View } from 'react-native';
import { AppText } from '@/src/components/common';

export function AuthIntro({ heading, message }: { heading: string; message: string }) {
  return (
    <View className="gap-1 py-2">
      <AppText role="heading" aria-level={2} variant="heading">
        {heading}
      </AppText>
      <AppText color="secondary">{message}</AppText>
    </View>
  );
}
