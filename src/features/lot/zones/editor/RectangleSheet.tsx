import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '@/contract/geometry';
import { AppText, Button, ControlRow, FormTextField, Sheet } from '@/src/components/common';
import type { Coordinate } from '@/src/device/types';
import { usePort } from '@/src/hooks/usePort';
import { useSettings } from '@/src/hooks/useSettings';
import { useZodForm } from '@/src/hooks/useZodForm';
import { degreesTextSchema, integerTextSchema } from '../numberText';
import { getRectangleCorners } from './outline';

const METERS = { symbol: 'm', meters: 1, defaultSide: '100' };
const FEET = { symbol: 'ft', meters: 0.3048, defaultSide: '300' };
const MAX_SIDE = 10_000;

const sideSchema = integerTextSchema.pipe(z.int().min(1).max(MAX_SIDE));
const rectangleSchema = z.object({
  lat: degreesTextSchema.pipe(latitudeSchema),
  lon: degreesTextSchema.pipe(longitudeSchema),
  eastWest: sideSchema,
  northSouth: sideSchema,
});

interface RectangleSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onDraw: (corners: Coordinate[]) => void;
}

export function RectangleSheet({ isOpen, onClose, onDraw }: RectangleSheetProps) {
  const { t } = useTranslation();
  const port = usePort();
  const unit = useSettings().units === 'metric' ? METERS : FEET;
  const { control, submit } = useZodForm(rectangleSchema, {
    defaultValues: { lat: '', lon: '', eastWest: unit.defaultSide, northSouth: unit.defaultSide },
    onSubmit({ eastWest, northSouth, ...center }) {
      onDraw(getRectangleCorners(center, eastWest * unit.meters, northSouth * unit.meters));
      onClose();
    },
  });

  return (
    <Sheet title={t('zoneEditor.rectangle.title')} isOpen={isOpen} onClose={onClose}>
      <AppText color="label">{t('zoneEditor.rectangle.intro')}</AppText>
      <ControlRow>
        {(['lat', 'lon'] as const).map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`zoneEditor.rectangle.${name}`)}
            hint={t('zoneEditor.rectangle.example', { value: port[name] })}
            // The decimal keypad has no minus sign.
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
          />
        ))}
      </ControlRow>
      <ControlRow>
        {(['eastWest', 'northSouth'] as const).map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            kind="integer"
            label={t(`zoneEditor.rectangle.${name}`, { unit: unit.symbol })}
          />
        ))}
      </ControlRow>
      <Button label={t('zoneEditor.rectangle.submit')} onPress={submit} />
    </Sheet>
  );
}
