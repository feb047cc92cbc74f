import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ZoneQuote } from '@/contract/zones';
import { AppText, Icon } from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';

/** Until when the quoted stays can be cancelled, or that they cannot. */
export function CancellationTerms({ zone, now }: { zone: ZoneQuote; now: Date }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const { occurrences, cancelWindowHours } = zone;
  const cancellable = occurrences.filter(({ cancelDeadline }) => now <= new Date(cancelDeadline));
  const closedCount = occurrences.length - cancellable.length;

  function describeTerms(): string {
    if (!cancellable[0]) return t(`checkout.cancellation.closed.${zone.mode}`);
    const deadline = formatInstant(cancellable[0].cancelDeadline, 'dateTime');
    if (occurrences.length === 1) return t('checkout.cancellation.until', { deadline });
    const cutoff =
      cancelWindowHours === 0
        ? t('checkout.cancellation.atStart')
        : t('checkout.cancellation.beforeStart', { hours: cancelWindowHours });
    return closedCount > 0
      ? t('checkout.cancellation.partlyClosed', { count: closedCount, cutoff })
      : t('checkout.cancellation.series', { cutoff, deadline });
  }

  const color = closedCount > 0 ? 'warning' : 'success';
  return (
    <View className="flex-row gap-1.5 px-3 py-2.5">
      <Icon
        name={closedCount > 0 ? 'alert-circle-outline' : 'checkmark-circle-outline'}
        size={17}
        color={color}
      />
      <AppText variant="caption" color={color} className="flex-1">
        {describeTerms()}
      </AppText>
    </View>
  );
}
