import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import type { ZoneResult } from '@/contract/zones';
import { PortMap } from '@/src/components/common';
import type { ColorName } from '@/src/constants/colors';
import { CONTENT_MAX_WIDTH, GUTTER } from '@/src/constants/layout';
import { useTheme } from '@/src/providers/ThemeProvider';
import { getAvailability, type Availability } from '../availability';
import { listNearbyCoordinates } from '../distance';
import type { CurrentSearch } from '../useParkingSearch';
import { getZoneOverlays } from '../zoneOverlays';
import { ZoneCard } from './ZoneCard';

const CARD_GAP = 8;
const NEXT_CARD_VISIBLE_WIDTH = 24;

const PIN_COLORS: Record<Availability, ColorName> = {
  free: 'success',
  partlyFull: 'warning',
  tooLate: 'warning',
  full: 'danger',
};

interface ResultsMapProps {
  zones: ZoneResult[];
  search: CurrentSearch;
}

/** A map above a row of cards. Swiping to a card marks its pin, and tapping a pin shows its card. */
export function ResultsMap({ zones, search: { stay, now } }: ResultsMapProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const listRef = useRef<FlatList<ZoneResult>>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);
  // Overscroll, or a search with fewer results, puts the index out of range.
  const selectedZone = zones[Math.max(0, Math.min(selectedIndex, zones.length - 1))];
  const listWidth = Math.min(useWindowDimensions().width, CONTENT_MAX_WIDTH);
  const itemWidth = listWidth - GUTTER - NEXT_CARD_VISIBLE_WIDTH;

  function selectZone(index: number) {
    setSelectedIndex(index);
    listRef.current?.scrollToIndex({ index, animated: false });
  }

  const overlays = zones.map((zone, index) => {
    const isSelected = zone === selectedZone;
    const color = isSelected ? 'primary' : PIN_COLORS[getAvailability(zone, stay.start, now)];
    const { pin, polygons } = getZoneOverlays(zone, colors[color]);
    return { pin: { ...pin, isSelected, onPress: () => selectZone(index) }, polygons };
  });

  return (
    <View className="grow gap-3">
      <PortMap
        className="min-h-48 grow"
        label={t('parking.mapLabel')}
        pins={overlays.map(({ pin }) => pin)}
        polygons={overlays.flatMap(({ polygons }) => polygons)}
        fitTo={selectedZone && listNearbyCoordinates(zones, selectedZone)}
      />
      <FlatList
        ref={listRef}
        horizontal
        data={zones}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={{ width: itemWidth, paddingHorizontal: CARD_GAP / 2 }}>
            <ZoneCard isCompact zone={item} availability={getAvailability(item, stay.start, now)} />
          </View>
        )}
        getItemLayout={(_zones, index) => ({ index, length: itemWidth, offset: itemWidth * index })}
        snapToInterval={itemWidth}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        style={{ flexGrow: 0 }}
        contentContainerStyle={{ paddingHorizontal: GUTTER - CARD_GAP / 2 }}
        onScroll={({ nativeEvent }) =>
          setSelectedIndex(Math.round(nativeEvent.contentOffset.x / itemWidth))
        }
      />
    </View>
  );
}
