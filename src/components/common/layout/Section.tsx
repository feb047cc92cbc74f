import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../content/AppText';

interface SectionProps {
  title: string;
  /** Shown at the right of the title. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** A titled group on a padded screen. */
export function Section({ title, trailing, children }: SectionProps) {
  return (
    <View className="gap-3 pt-2">
      <View className="flex-row items-center gap-2">
        <AppText role="heading" aria-level={2} variant="title" className="flex-1">
          {title}
        </AppText>
        {trailing}
      </View>
      {children}
    </View>
  );
}

/** The grey band between groups of menu rows, with the title of the next group. */
export function SectionBand({ title }: { title?: string }) {
  return (
    <View>
      <View className="h-2.5 bg-muted" />
      {title ? (
        <AppText
          role="heading"
          aria-level={2}
          variant="captionStrong"
          color="secondary"
          className="px-4 pb-1 pt-4"
        >
          {title}
        </AppText>
      ) : null}
    </View>
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}
