import { useTranslation } from 'react-i18next';
import { useListAllZonesQuery } from '@/src/api/zones';
import { SelectField } from '@/src/components/common';

const ALL_ZONES = 'all';

interface ZoneFilterProps {
  /** Undefined for all zones. */
  zoneId: string | undefined;
  onChange: (zoneId: string | undefined) => void;
}

export function ZoneFilter({ zoneId, onChange }: ZoneFilterProps) {
  const { t } = useTranslation();
  const zones = useListAllZonesQuery().currentData?.items ?? [];
  const zoneOptions = zones
    .filter(({ retiredAt }) => retiredAt === null)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <SelectField
      label={t('lot.zone')}
      options={[{ value: ALL_ZONES, label: t('gate.allZones') }, ...zoneOptions]}
      value={zoneId ?? ALL_ZONES}
      onChange={(value) => onChange(value === ALL_ZONES ? undefined : value)}
    />
  );
}
