import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { latitudeSchema, longitudeSchema } from '@/contract/geometry';
import {
  DEFAULT_THRESHOLDS,
  gateShiftSchema,
  terminalFieldsSchema,
  type GateShift,
  type TerminalDetail,
} from '@/contract/terminals';
import type { Coordinate } from '@/src/device/types';

const coordinateSchema = z.tuple([latitudeSchema, longitudeSchema]);

/** Reads `33.74, -118.26`, as maps apps copy it. */
export function parseCoordinate(text: string): Coordinate | undefined {
  const parts = text
    .replaceAll('−', '-')
    .split(/[\s,;()°]+/)
    .filter(Boolean);
  const { data } = coordinateSchema.safeParse(parts.map(Number));
  return data && { lat: data[0], lon: data[1] };
}

export function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** The shifts that have the same times on several days. */
const shiftGroupSchema = gateShiftSchema
  .omit({ weekday: true })
  .extend({ weekdays: z.array(z.string()).min(1, 'required') });
export type ShiftGroup = z.infer<typeof shiftGroupSchema>;

function groupShifts(gateHours: GateShift[]): ShiftGroup[] {
  const groups: ShiftGroup[] = [];
  for (const { weekday, opens, closes } of gateHours) {
    const group = groups.find(
      (candidate) => candidate.opens === opens && candidate.closes === closes,
    );
    if (group) group.weekdays.push(String(weekday));
    else groups.push({ weekdays: [String(weekday)], opens, closes });
  }
  return groups;
}

function toGateHours(groups: ShiftGroup[]): GateShift[] | null {
  if (groups.length === 0) return null;
  return groups.flatMap(({ weekdays, opens, closes }) =>
    weekdays.map((weekday) => ({ weekday: Number(weekday), opens, closes })),
  );
}

const { name, code, busyAboveMin, severeAboveMin } = terminalFieldsSchema.shape;
const numberTextSchema = z.string().trim().min(1).transform(Number);

export const terminalFormSchema = z
  .object({
    name,
    code,
    shiftGroups: z.array(shiftGroupSchema),
    busyAboveMin: numberTextSchema.pipe(busyAboveMin),
    severeAboveMin: numberTextSchema.pipe(severeAboveMin),
    position: z
      .string()
      .trim()
      .refine((text) => text === '' || parseCoordinate(text), 'invalid_coordinates'),
  })
  .transform(({ shiftGroups, position, ...fields }) => ({
    ...fields,
    ...(parseCoordinate(position) ?? { lat: null, lon: null }),
    gateHours: toGateHours(shiftGroups),
  }));

type TerminalFormValues = z.input<typeof terminalFormSchema>;
export type TerminalFormControl = Control<
  TerminalFormValues,
  unknown,
  z.output<typeof terminalFormSchema>
>;

export function toFormValues(terminal: TerminalDetail | undefined): TerminalFormValues {
  const { lat = null, lon = null } = terminal ?? {};
  const thresholds = terminal ?? DEFAULT_THRESHOLDS;
  return {
    name: terminal?.name ?? '',
    code: terminal?.code ?? '',
    shiftGroups: groupShifts(terminal?.gateHours ?? []),
    busyAboveMin: String(thresholds.busyAboveMin),
    severeAboveMin: String(thresholds.severeAboveMin),
    position: lat === null || lon === null ? '' : formatCoordinate({ lat, lon }),
  };
}
