import { useTranslation } from 'react-i18next';
import type { ZoneResult } from '@/contract/zones';
import { Banner } from '@/src/components/common';
import { countFreeDates } from '../availability';
import { useFullDatesText } from '../useFullDatesText';
import type { ZoneDetail } from './useZoneDetail';

interface ZoneNoticesProps {
  zone: ZoneResult;
  detail: ZoneDetail;
}

function AvailabilityNotice({ zone, detail }: ZoneNoticesProps) {
  const { t } = useTranslation();
  const getFullDatesText = useFullDatesText();
  switch (detail.availability) {
    case 'tooLate':
      return <Banner tone="warning" icon="time-outline" message={t('parking.zone.tooLate')} />;
    case 'full':
      return <Banner tone="warning" message={t('parking.zone.full')} />;
    case 'partlyFull':
      return (
        <Banner
          tone="warning"
          icon="calendar-outline"
          title={getFullDatesText(zone.fullDates)}
          message={t('parking.otherDatesFree', { count: countFreeDates(zone) })}
        />
      );
    default:
      if (zone.mode === 'instant') return null;
      return (
        <Banner tone="neutral" icon="hourglass-outline" message={t('parking.zone.approval')} />
      );
  }
}

/** What to know before booking this stay with this truck. */
export function ZoneNotices({ zone, detail }: ZoneNoticesProps) {
  const { t } = useTranslation();
  const { equipment, power } = detail.truck;
  return (
    <>
      <AvailabilityNotice zone={zone} detail={detail} />
      {!zone.sizes.includes(equipment) && (
        <Banner
          tone="warning"
          title={t(`truck.equipment.${equipment}`)}
          message={t('fieldErrors.equipment_not_supported')}
        />
      )}
      {power !== 'none' && !zone.power.includes(power) && (
        <Banner
          tone="warning"
          title={t(`truck.power.${power}`)}
          message={t('fieldErrors.power_not_supported')}
        />
      )}
    </>
  );
}
