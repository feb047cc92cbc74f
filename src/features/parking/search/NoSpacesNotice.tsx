import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ZoneResult } from '@/contract/zones';
import { AppText, Button, EmptyState } from '@/src/components/common';
import { usePort } from '@/src/hooks/usePort';
import { useRequireSignIn } from '@/src/navigation/signInFlow';
import { findFullStay, getAvailability } from '../availability';
import type { CurrentSearch } from '../useParkingSearch';

interface NoSpacesNoticeProps {
  zones: ZoneResult[];
  search: CurrentSearch;
}

/** Offers the waitlist. Renders nothing while one of `zones` can be booked. */
export function NoSpacesNotice({ zones, search: { stay, truck, now } }: NoSpacesNoticeProps) {
  const { t } = useTranslation();
  const { timeZone } = usePort();
  const navigateSignedIn = useRequireSignIn();
  const availabilities = zones.map((zone) => getAvailability(zone, stay.start, now));
  if (availabilities.includes('free')) return null;

  function openWaitlistForm() {
    const fullZones = zones.filter((_zone, index) => availabilities[index] !== 'tooLate');
    const fullStay = findFullStay(fullZones, stay, timeZone);
    if (fullStay) return navigateSignedIn('JoinWaitlist', { ...truck, ...fullStay });
    // Each date of the series is free somewhere, so the entry has to name a zone.
    const { start, end } = findFullStay(fullZones.slice(0, 1), stay, timeZone) ?? stay;
    navigateSignedIn('JoinWaitlist', { ...truck, start, end, zoneId: fullZones[0]?.id });
  }

  const title = t('parking.noSpaces.title');
  const action = { label: t('waitlist.join.title'), onPress: openWaitlistForm };
  if (zones.length === 0) {
    const description = t('parking.noSpaces.noZone', {
      equipment: t(`truck.equipment.${truck.equipment}`),
      power: t(`truck.power.${truck.power}`),
    });
    return (
      <EmptyState icon="search-outline" title={title} description={description} action={action} />
    );
  }

  const reason = (['partlyFull', 'tooLate'] as const).find((value) =>
    availabilities.includes(value),
  );
  return (
    <View className="gap-1 rounded-card bg-muted p-4">
      <AppText variant="title">{title}</AppText>
      <AppText color="label">{t(`parking.noSpaces.${reason ?? 'full'}`)}</AppText>
      <Button className="mt-2" {...action} />
    </View>
  );
}
