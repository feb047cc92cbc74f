import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ZoneResult } from '@/contract/zones';
import { AppText, Button, Skeleton } from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { usePort } from '@/src/hooks/usePort';
import { useRequireSignIn } from '@/src/navigation/signInFlow';
import { countFreeDates, findFullStay } from '../availability';
import type { ZoneDetail } from './useZoneDetail';

interface ZoneFooterProps {
  zone: ZoneResult;
  detail: ZoneDetail;
}

function QuotedTotal({ detail: { quotedZone, stay } }: { detail: ZoneDetail }) {
  const { t } = useTranslation();
  const { formatCents, formatDuration } = useFormat();
  if (!quotedZone) return <Skeleton className="h-10 w-28" />;
  const length = stay.freq
    ? t('parking.stayCount', { count: countFreeDates(quotedZone) + quotedZone.fullDates.length })
    : formatDuration(Date.parse(stay.end) - Date.parse(stay.start));
  return (
    <View>
      <AppText variant="figure">{formatCents(quotedZone.quote.totalCents)}</AppText>
      <AppText variant="caption" color="secondary">
        {length} · {t('parking.withTax')}
      </AppText>
    </View>
  );
}

export function ZoneFooter({ zone, detail }: ZoneFooterProps) {
  const { t } = useTranslation();
  const { timeZone } = usePort();
  const isOffline = useIsOffline();
  const navigateSignedIn = useRequireSignIn();
  const { stay, truck, availability, heldEntry } = detail;
  const checkoutParams = { zoneId: zone.id, ...stay, ...truck };

  function openWaitlistForm() {
    const { start, end } = findFullStay([zone], stay, timeZone) ?? stay;
    navigateSignedIn('JoinWaitlist', { zoneId: zone.id, start, end, ...truck });
  }

  if (availability === 'full') {
    return (
      <Button label={t('waitlist.join.title')} isDisabled={isOffline} onPress={openWaitlistForm} />
    );
  }
  if (availability === 'partlyFull') {
    return (
      <Button
        label={t(`parking.otherDates.${zone.mode}`, { count: countFreeDates(zone) })}
        isDisabled={isOffline}
        onPress={() =>
          navigateSignedIn('Checkout', { ...checkoutParams, skipDates: zone.fullDates.join(',') })
        }
      />
    );
  }
  return (
    <View className="flex-row flex-wrap items-center gap-x-6 gap-y-2">
      <QuotedTotal detail={detail} />
      <Button
        className="grow"
        label={heldEntry ? t('waitlist.offer.claim') : t(`parking.zone.action.${zone.mode}`)}
        isDisabled={isOffline || availability !== 'free'}
        onPress={() =>
          navigateSignedIn('Checkout', {
            ...checkoutParams,
            ...(heldEntry && { waitlistEntryId: heldEntry.id }),
          })
        }
      />
    </View>
  );
}
