import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { zoneSchema, type Zone } from '@/contract/zones';
import { dollarsTextSchema, formatDollars, integerTextSchema } from '../numberText';
import { MIN_CORNER_COUNT, toPolygon } from './outline';

const { shape } = zoneSchema;

export const zoneFormSchema = zoneSchema
  .omit({ id: true, retiredAt: true, lat: true, lon: true })
  .extend({
    totalSpaces: integerTextSchema.pipe(shape.totalSpaces),
    hourlyRateCents: dollarsTextSchema.pipe(shape.hourlyRateCents),
    dailyCapCents: dollarsTextSchema.pipe(shape.dailyCapCents),
    cancelWindowHours: integerTextSchema.pipe(shape.cancelWindowHours),
    /** The drawn corners. Null keeps the stored outline, which may have holes or several parts. */
    polygon: z
      .array(zoneSchema.pick({ lat: true, lon: true }))
      .min(MIN_CORNER_COUNT, 'invalid_polygon')
      .transform(toPolygon)
      .nullable(),
  });

type ZoneFormValues = z.input<typeof zoneFormSchema>;
type ZoneFormOutput = z.output<typeof zoneFormSchema>;
export type ZoneFormControl = Control<ZoneFormValues, unknown, ZoneFormOutput>;

const NEW_ZONE_VALUES: ZoneFormValues = {
  name: '',
  totalSpaces: '',
  sizes: [],
  power: ['none'],
  hourlyRateCents: '',
  dailyCapCents: '',
  mode: 'instant',
  cancelWindowHours: '2',
  polygon: [],
  amenities: [],
  rules: '',
  rulesEs: '',
};

export function toFormValues(zone: Zone | undefined): ZoneFormValues {
  if (!zone) return NEW_ZONE_VALUES;
  return {
    ...zone,
    totalSpaces: String(zone.totalSpaces),
    hourlyRateCents: formatDollars(zone.hourlyRateCents),
    dailyCapCents: formatDollars(zone.dailyCapCents),
    cancelWindowHours: String(zone.cancelWindowHours),
    polygon: null,
  };
}
