import { View } from 'react-native';
import { formatCents } from '@/contract/rules/format';
import { AppText } from '@/src/components/common';

interface AmountLineProps {
  title: string;
  amountCents: number;
  /** Each caption is one line of parts. Null parts are left out. */
  captions: (string | null)[][];
}

/** One line of a receipt or a statement. */
export function AmountLine({ title, amountCents, captions }: AmountLineProps) {
  return (
    <View className="gap-0.5">
      <View className="flex-row gap-3">
        <AppText variant="bodyStrong" className="flex-1">
          {title}
        </AppText>
        <AppText variant="bodyStrong">{formatCents(amountCents)}</AppText>
      </View>
      <AppText variant="caption" color="secondary">
        {captions.map((parts) => parts.filter(Boolean).join(' · ')).join('\n')}
      </AppText>
    </View>
  );
}
