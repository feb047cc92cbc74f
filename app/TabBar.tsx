import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { AppText, Icon } from '@/src/components/common';
import { TAB_BAR_HEIGHT } from '@/src/constants/layout';
import { SINGLE_LINE_MAX_FONT_SCALE } from '@/src/constants/typography';
import { TABS, type TabName } from './tabs';

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const { icon, selectedIcon, Badge } = TABS[name];
  const color = isSelected ? 'primary' : 'secondary';
  // With large text, the longest labels no longer fit an equal share of a narrow phone.
  const widthClass = useWindowDimensions().fontScale > 1 ? 'shrink grow' : 'flex-1';
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      className={`items-center justify-center gap-0.5 active:opacity-60 ${widthClass}`}
      onPress={onPress}
    >
      <Icon name={isSelected ? selectedIcon : icon} size={26} color={color} />
      <AppText
        variant="small"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
      >
        {t(`shell.tabs.${name}`)}
      </AppText>
      {Badge && (
        <View className="absolute left-1/2 top-1 ml-1">
          <Badge />
        </View>
      )}
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  function selectTab({ key, name }: { key: string; name: string }) {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View className="border-t border-border bg-background" style={{ paddingBottom: insets.bottom }}>
      <View
        role="tablist"
        className="w-full max-w-content flex-row self-center"
        style={{ height: TAB_BAR_HEIGHT }}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}
