import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT } from '@/src/constants/layout';
import { SINGLE_LINE_MAX_FONT_SCALE } from '@/src/constants/typography';
import { AppText } from '../content/AppText';
import { IconButton } from '../controls/IconButton';

interface HeaderProps {
  title: string;
  isTab: boolean;
  actions?: ReactNode;
}

export function Header({ title, isTab, actions }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View className="border-b border-border" style={{ paddingTop: insets.top }}>
      <View
        className="w-full max-w-content flex-row items-center self-center px-1"
        style={{ minHeight: HEADER_HEIGHT }}
      >
        {!isTab && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <AppText
          role="heading"
          variant={isTab ? 'heading' : 'row'}
          numberOfLines={2}
          maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
          className={`flex-1 py-1 pr-3 ${isTab ? 'pl-3' : ''}`}
        >
          {title}
        </AppText>
        {actions}
      </View>
    </View>
  );
}
