import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../content/AppText';
import { IconButton } from '../controls/IconButton';

export function SheetHeader({ title, onClose }: { title: string; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center border-b border-border p-1">
      <AppText role="heading" variant="button" className="ml-touch flex-1 text-center">
        {title}
      </AppText>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}
