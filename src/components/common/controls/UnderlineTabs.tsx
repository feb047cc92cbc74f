import { Pressable, View } from 'react-native';
import { AppText } from '../content/AppText';
import type { Option } from './option';
import { ScrollableRow } from './ScrollableRow';

interface UnderlineTabsProps<Value extends string> {
  /** The accessible name of the tab list. */
  label: string;
  options: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

export function UnderlineTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: UnderlineTabsProps<Value>) {
  return (
    <ScrollableRow>
      <View role="tablist" aria-label={label} className="grow flex-row border-b border-border">
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'primary' : 'secondary';
          return (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              className={`min-h-touch grow flex-row items-center justify-center gap-1 border-b-2 px-1.5 active:bg-muted ${isSelected ? 'border-primary' : 'border-background'}`}
              onPress={() => onChange(option.value)}
            >
              <AppText variant="label" color={color}>
                {option.label}
              </AppText>
              {option.count ? (
                <View
                  className={`rounded-full px-1.5 py-px ${isSelected ? 'bg-primary-tint' : 'bg-muted'}`}
                >
                  <AppText variant="small" color={color}>
                    {option.count}
                  </AppText>
                </View>
              ) : null}
            </Pressable>
          );
        })}
      </View>
    </ScrollableRow>
  );
}
