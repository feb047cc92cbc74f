import { useTranslation } from 'react-i18next';
import type { Zone } from '@/contract/zones';
import { PortMap } from '@/src/components/common';
import { useTheme } from '@/src/providers/ThemeProvider';
import { getZoneOverlays } from '../zoneOverlays';

export function ZoneMap({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const { pin, polygons } = getZoneOverlays(zone, useTheme().colors.primary);
  return (
    <PortMap
      className="h-44 rounded-card border border-border"
      label={t('parking.zone.mapLabel', { name: zone.name })}
      isInteractive={false}
      pins={[pin]}
      polygons={polygons}
      fitTo={polygons.flatMap(({ coordinates }) => coordinates)}
    />
  );
}
