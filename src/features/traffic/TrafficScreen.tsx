import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RoadSegment } from '@/contract/traffic';
import { TRAFFIC_CAMERAS, useListCamerasQuery } from '@/src/api/cameras';
import { useGetTrafficQuery } from '@/src/api/traffic';
import { useGetWeatherQuery } from '@/src/api/weather';
import { IconButton, PortMap, PortTimeNote, Screen } from '@/src/components/common';
import type { MapPin } from '@/src/device/types';
import { CameraSheet } from '@/src/features/cameras';
import { usePolling } from '@/src/hooks/usePolling';
import { useTheme } from '@/src/providers/ThemeProvider';
import { FlowLegend } from './FlowLegend';
import { FLOW_STYLES } from './flowStyles';
import { PanelState } from './PanelState';
import { useMapCenter } from './useMapCenter';
import { WeatherCard } from './WeatherCard';

const MAP_RADIUS_KM = 7;

function toPolylines({ id, geometry, flow }: RoadSegment) {
  const lines = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
  return lines.map((line, index) => ({
    id: `${id}:${index}`,
    coordinates: line.map(([lon, lat]) => ({ lat, lon })),
    ...FLOW_STYLES[flow],
  }));
}

export function TrafficScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const trafficQuery = useGetTrafficQuery();
  const camerasQuery = useListCamerasQuery(TRAFFIC_CAMERAS);
  const weatherQuery = useGetWeatherQuery();
  usePolling(trafficQuery);
  usePolling(camerasQuery);
  usePolling(weatherQuery);
  const { center, recenterKey, centerOnLocation, centerOnPort } = useMapCenter();
  const [selectedCameraId, setSelectedCameraId] = useState<string>();

  const traffic = trafficQuery.currentData;
  const cameras = camerasQuery.currentData?.items ?? [];
  const polylines = useMemo(() => traffic?.items.flatMap(toPolylines), [traffic]);
  const pins = cameras.map(({ id, name, lat, lon }): MapPin => ({
    id,
    coordinate: { lat, lon },
    title: t('traffic.cameraPin', { name }),
    color: colors.primary,
    onPress: () => setSelectedCameraId(id),
  }));
  if (center) {
    pins.push({
      id: 'location',
      coordinate: center,
      title: t('traffic.locationPin'),
      color: colors.success,
    });
  }

  return (
    <Screen title={t('traffic.title')} fetchedAt={trafficQuery.fulfilledTimeStamp}>
      <WeatherCard query={weatherQuery} />
      <PortMap
        radiusKm={MAP_RADIUS_KM}
        label={t('traffic.map')}
        center={center}
        recenterKey={recenterKey}
        polylines={polylines}
        pins={pins}
      >
        {/* The bottom edge stays clear for the map provider's attribution. */}
        <View className="absolute bottom-8 right-3 gap-3">
          <IconButton
            isFloating
            icon="boat-outline"
            label={t('traffic.centerOnPort')}
            onPress={centerOnPort}
          />
          <IconButton
            isFloating
            icon="locate-outline"
            label={t('traffic.centerOnLocation')}
            onPress={centerOnLocation}
          />
        </View>
      </PortMap>
      <View className="gap-2 border-t border-border px-4 py-3">
        {traffic && <FlowLegend traffic={traffic} />}
        <PanelState
          errorTitle={t('shell.tabs.Traffic')}
          query={camerasQuery.error && !trafficQuery.error ? camerasQuery : trafficQuery}
        />
        <PortTimeNote />
      </View>
      <CameraSheet
        camera={cameras.find(({ id }) => id === selectedCameraId)}
        onClose={() => setSelectedCameraId(undefined)}
      />
    </Screen>
  );
}
