import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Polygon } from '@/contract/geometry';
import {
  Button,
  Field,
  IconButton,
  PortMap,
  Section,
  toCoordinateRings,
  useFormField,
} from '@/src/components/common';
import type { Coordinate } from '@/src/device/types';
import { useTheme } from '@/src/providers/ThemeProvider';
import { MIN_CORNER_COUNT } from './outline';
import { RectangleSheet } from './RectangleSheet';
import type { ZoneFormControl } from './zoneForm';

const PORT_VIEW_RADIUS_KM = 1.5;

interface OutlineMapProps {
  storedRings: Coordinate[][];
  /** Null while the stored outline is kept. */
  corners: Coordinate[] | null;
  fitTo: Coordinate[];
  onChange: (corners: Coordinate[]) => void;
}

function OutlineMap({ storedRings, corners, fitTo, onChange }: OutlineMapProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const storedShapes = storedRings.map((coordinates, index) => ({
    id: `stored-${index}`,
    coordinates,
    color: corners ? colors.hint : colors.primary,
  }));
  const drawnShape = { id: 'drawn', coordinates: corners ?? [], color: colors.primary };
  const cornerCount = drawnShape.coordinates.length;

  return (
    <PortMap
      label={t('zoneEditor.outline.title')}
      className="h-72 rounded-card"
      fitTo={fitTo}
      radiusKm={PORT_VIEW_RADIUS_KM}
      polygons={cornerCount >= MIN_CORNER_COUNT ? [...storedShapes, drawnShape] : storedShapes}
      polylines={cornerCount === MIN_CORNER_COUNT - 1 ? [drawnShape] : []}
      pins={corners?.map((coordinate, index) => ({
        id: String(index),
        coordinate,
        title: t('zoneEditor.outline.corner', { number: index + 1 }),
        color: colors.primary,
      }))}
      onPress={corners ? (coordinate) => onChange([...corners, coordinate]) : undefined}
    >
      {cornerCount > 0 && (
        <View className="absolute right-2 top-2 gap-2">
          <IconButton
            isFloating
            icon="arrow-undo-outline"
            label={t('zoneEditor.outline.undo')}
            onPress={() => onChange(drawnShape.coordinates.slice(0, -1))}
          />
          <IconButton
            isFloating
            icon="trash-outline"
            label={t('zoneEditor.outline.clear')}
            onPress={() => onChange([])}
          />
        </View>
      )}
    </PortMap>
  );
}

interface OutlineFieldProps {
  control: ZoneFormControl;
  storedPolygon: Polygon | undefined;
}

export function OutlineField({ control, storedPolygon }: OutlineFieldProps) {
  const { t } = useTranslation();
  const corners = useWatch({ control, name: 'polygon' });
  const { onChange, error } = useFormField({ control, name: 'polygon' }).fieldProps;
  const storedRings = storedPolygon ? toCoordinateRings(storedPolygon) : [];
  // Not derived from `corners`, or the map would move after every tap.
  const [fitTo, setFitTo] = useState(storedRings.flat());
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function drawRectangle(rectangleCorners: Coordinate[]) {
    onChange(rectangleCorners);
    setFitTo(rectangleCorners);
  }

  return (
    <Section title={t('zoneEditor.outline.title')}>
      <Field hint={corners ? t('zoneEditor.outline.hint') : undefined} error={error}>
        <OutlineMap storedRings={storedRings} corners={corners} fitTo={fitTo} onChange={onChange} />
      </Field>
      {corners && (
        <Button
          variant="outlined"
          icon="square-outline"
          label={t('zoneEditor.rectangle.title')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {storedPolygon && (
        <Button
          variant={corners ? 'text' : 'outlined'}
          label={t(corners ? 'zoneEditor.outline.keep' : 'zoneEditor.outline.redraw')}
          onPress={() => onChange(corners ? null : [])}
        />
      )}
      <RectangleSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onDraw={drawRectangle}
      />
    </Section>
  );
}
