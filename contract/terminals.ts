import { z } from 'zod';
import { cameraSchema } from './cameras';
import { defineEndpoint } from './endpoint';
import { latitudeSchema, longitudeSchema } from './geometry';
import {
  createLineSchema,
  createListSchema,
  idParamsSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
} from './primitives';

export const DEFAULT_THRESHOLDS = { busyAboveMin: 60, severeAboveMin: 120 } as const;
export const MAX_GATE_SHIFTS = 70;
export const MAX_NOTICE_DAYS = 30;
export const MAX_NOTICE_LENGTH = 200;
export const TREND_HOURS = 12;
export const FORECAST_HISTORY_WEEKS = 6;

export const TERMINAL_STATUSES = ['normal', 'busy', 'severe', 'closed'] as const;
export type TerminalStatus = (typeof TERMINAL_STATUSES)[number];
const statusSchema = z.enum(TERMINAL_STATUSES);

const clockTimeSchema = z.iso.time({ precision: -1 });

/** A weekly opening in port time. A `closes` at or before `opens` is on the next day. */
export const gateShiftSchema = z.object({
  /** The day on which the shift opens: 1 is Monday and 7 is Sunday. */
  weekday: z.int().min(1).max(7),
  opens: clockTimeSchema,
  closes: clockTimeSchema,
});
export type GateShift = z.infer<typeof gateShiftSchema>;

const noticeSchema = z.object({
  text: z.string(),
  /** The same in Spanish; `text` is shown when this is empty. */
  textEs: z.string(),
  /** Overrides the measured status during gate hours, until `expiresAt`. */
  status: statusSchema.nullable(),
  expiresAt: instantSchema,
});
export type TerminalNotice = z.infer<typeof noticeSchema>;

export const terminalSchema = z.object({
  id: idSchema,
  name: z.string(),
  code: z.string().nullable(),
  pregateWaitMin: z.int().nullable(),
  turnTimeMin: z.int().nullable(),
  /** Null unless both of its parts are known. */
  totalMin: z.int().nullable(),
  /** Null when the gate is open and the readings do not determine a status. */
  status: statusSchema.nullable(),
  /** The weekly gate hours as English text; empty when they are unknown. */
  hours: z.string(),
  /** The next opening, while closed. */
  opensAt: instantSchema.nullable(),
  /** The next closing, while open. */
  closesAt: instantSchema.nullable(),
  notice: noticeSchema.nullable(),
  /** When the source observed the times. */
  updatedAt: instantSchema.nullable(),
});
export type Terminal = z.infer<typeof terminalSchema>;

const turnTimeSampleSchema = z.object({ at: instantSchema, turnTimeMin: z.int() });
export type TurnTimeSample = z.infer<typeof turnTimeSampleSchema>;

const forecastHourSchema = z.object({
  /** The top of the hour, or the opening time when the gate opens during the hour. */
  start: instantSchema,
  /** Median of wait plus turn time. Null when this hour has too little history. */
  typicalMin: z.int().nullable(),
  /** 90th percentile of the same. */
  slowMin: z.int().nullable(),
});
export type ForecastHour = z.infer<typeof forecastHourSchema>;

const forecastSchema = z.object({
  hours: z.array(forecastHourSchema),
  /** The `start` of the best hour. Null when there is too little history to compare hours. */
  bestStart: instantSchema.nullable(),
});
export type Forecast = z.infer<typeof forecastSchema>;

const thresholdSchema = z.int().min(1).max(1440);

const settingsShape = {
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  /** Null when unknown, which counts as always open. An empty list is always closed. */
  gateHours: z.array(gateShiftSchema).max(MAX_GATE_SHIFTS).nullable(),
  busyAboveMin: thresholdSchema,
  severeAboveMin: thresholdSchema,
};

export const terminalDetailSchema = terminalSchema.extend({
  ...settingsShape,
  /** Turn times of the last 12 hours, oldest first. */
  samples: z.array(turnTimeSampleSchema),
  cameras: z.array(cameraSchema),
  forecast: forecastSchema,
});
export type TerminalDetail = z.infer<typeof terminalDetailSchema>;

export const terminalFieldsSchema = z.object({
  ...settingsShape,
  name: createLineSchema(80)
    .min(1)
    .regex(/[\p{L}\p{N}]/u),
  code: createLineSchema(20)
    .toUpperCase()
    .nullable()
    .overwrite((code) => (code === '' ? null : code)),
});

export const terminalPatchSchema = terminalFieldsSchema.partial();
export type TerminalPatch = z.output<typeof terminalPatchSchema>;

export const terminalInputSchema = terminalPatchSchema.required({ name: true });
export type TerminalInput = z.output<typeof terminalInputSchema>;

export const noticeContentSchema = z
  .object({
    text: createLineSchema(MAX_NOTICE_LENGTH).default(''),
    textEs: createLineSchema(MAX_NOTICE_LENGTH).default(''),
    status: statusSchema.nullable().default(null),
  })
  .refine(({ text, textEs, status }) => text !== '' || (status !== null && textEs === ''), {
    path: ['text'],
    error: 'required',
  });

const noticeInputSchema = noticeContentSchema.safeExtend({ expiresAt: instantInputSchema });
export type TerminalNoticeInput = z.output<typeof noticeInputSchema>;

export const terminalEndpoints = {
  listTerminals: defineEndpoint({
    method: 'get',
    path: '/terminals',
    summary: 'List terminals with their latest wait, turn time and status',
    access: 'guest',
    response: createListSchema(terminalSchema),
  }),
  getTerminal: defineEndpoint({
    method: 'get',
    path: '/terminals/:id',
    summary: 'Get a terminal with its gate hours, 12-hour trend, cameras and forecast',
    access: 'guest',
    params: idParamsSchema,
    response: terminalDetailSchema,
  }),
  createTerminal: defineEndpoint({
    method: 'post',
    path: '/terminals',
    summary: 'Create a terminal',
    access: 'staff',
    body: terminalInputSchema,
    response: terminalDetailSchema,
    status: 201,
  }),
  updateTerminal: defineEndpoint({
    method: 'patch',
    path: '/terminals/:id',
    summary: "Edit a terminal's name, code, position, gate hours or thresholds",
    access: 'staff',
    params: idParamsSchema,
    body: terminalPatchSchema,
    response: terminalDetailSchema,
  }),
  postTerminalNotice: defineEndpoint({
    method: 'put',
    path: '/terminals/:id/notice',
    summary: 'Post a notice, a status override or both, until an expiry time',
    access: 'staff',
    params: idParamsSchema,
    body: noticeInputSchema,
    response: terminalDetailSchema,
  }),
  clearTerminalNotice: defineEndpoint({
    method: 'delete',
    path: '/terminals/:id/notice',
    summary: "Clear a terminal's notice and status override",
    access: 'staff',
    params: idParamsSchema,
  }),
};
