import type { Camera } from '@/contract/cameras';
import type { FeedHealth } from '@/contract/feeds';
import type { Terminal, TerminalDetail } from '@/contract/terminals';
import type { RoadSegment } from '@/contract/traffic';
import type { Vessel } from '@/contract/vessels';
import type { Weather } from '@/contract/weather';
import { createId } from '../ids';

/** The instant of a port time, `HH:mm`, on `day` June 2027. */
export function toJuneInstant(time: string, day = '01'): string {
  return new Date(`2027-06-${day}T${time}-07:00`).toISOString();
}

const OBSERVED_AT = toJuneInstant('04:58');

export const TERMINAL: Terminal = {
  id: createId(3001),
  name: 'Pier 300',
  code: 'P300',
  pregateWaitMin: 15,
  turnTimeMin: 40,
  totalMin: 55,
  status: 'normal',
  hours: 'Mon–Tue 04:00–17:00',
  opensAt: null,
  closesAt: toJuneInstant('17:00'),
  notice: null,
  updatedAt: OBSERVED_AT,
};

export const GATE_CAMERA: Camera = {
  id: createId(3011),
  code: 'GATE',
  kind: 'terminal',
  terminalId: TERMINAL.id,
  name: 'Main gate',
  lat: 33.74,
  lon: -118.26,
  imageUrl: `/api/cameras/${createId(3011)}/image`,
  thumbnailUrl: `/api/cameras/${createId(3011)}/thumbnail`,
  capturedAt: toJuneInstant('04:56'),
};

const YARD_CAMERA: Camera = {
  ...GATE_CAMERA,
  id: createId(3012),
  name: 'Yard',
  imageUrl: null,
  thumbnailUrl: null,
  capturedAt: null,
};

const ROAD_CAMERA: Camera = { ...GATE_CAMERA, kind: 'traffic', terminalId: null, name: 'Bridge' };

export const TERMINAL_DETAIL: TerminalDetail = {
  ...TERMINAL,
  lat: 33.74,
  lon: -118.26,
  gateHours: [1, 2].map((weekday) => ({ weekday, opens: '04:00', closes: '17:00' })),
  busyAboveMin: 60,
  severeAboveMin: 120,
  samples: [
    { at: toJuneInstant('04:50'), turnTimeMin: 32 },
    { at: OBSERVED_AT, turnTimeMin: 40 },
  ],
  cameras: [GATE_CAMERA, YARD_CAMERA],
  forecast: {
    hours: [
      { start: toJuneInstant('05:00'), typicalMin: 62, slowMin: 90 },
      { start: toJuneInstant('06:00'), typicalMin: 45, slowMin: 70 },
      { start: toJuneInstant('07:00'), typicalMin: 80, slowMin: 125 },
    ],
    bestStart: toJuneInstant('06:00'),
  },
};

export const BERTHED_VESSEL: Vessel = {
  id: createId(3021),
  name: 'North Star',
  voyage: '627E',
  terminalId: TERMINAL.id,
  terminalName: TERMINAL.name,
  phase: 'at_port',
  eta: toJuneInstant('01:00'),
  etd: toJuneInstant('18:00', '03'),
  ata: toJuneInstant('01:30'),
  berth: '302',
};

const DISTANT_VESSEL: Vessel = {
  ...BERTHED_VESSEL,
  id: createId(3022),
  name: 'São Paulo Express',
  voyage: '014W',
  phase: 'en_route',
  eta: toJuneInstant('08:00', '04'),
  etd: null,
  ata: null,
  berth: null,
};

const ROAD_SEGMENT: RoadSegment = {
  id: createId(3031),
  code: '1',
  name: 'Harbor Freeway',
  geometry: {
    type: 'LineString',
    coordinates: [
      [-118.26, 33.75],
      [-118.25, 33.76],
    ],
  },
  speedKph: 16,
  freeFlowKph: 100,
  flow: 'jammed',
  observedAt: OBSERVED_AT,
};

export const WEATHER: Weather = {
  tempC: 20,
  condition: 'Mostly Cloudy',
  windKph: 16,
  visibilityKm: 16.09,
  observedAt: OBSERVED_AT,
};

const FEED: FeedHealth = {
  id: createId(3041),
  name: 'Gate system',
  kind: 'gate-visits',
  source: 'key',
  terminalName: TERMINAL.name,
  status: 'failing',
  lastDelivery: { at: toJuneInstant('02:45'), acceptedCount: 1200, rejectedCount: 0 },
  lastError: { at: OBSERVED_AT, message: 'The gateIn column is missing' },
};

export const liveReplies = {
  listTerminals: { items: [TERMINAL] },
  getTerminal: TERMINAL_DETAIL,
  createTerminal: TERMINAL_DETAIL,
  updateTerminal: TERMINAL_DETAIL,
  postTerminalNotice: TERMINAL_DETAIL,
  listVessels: { items: [BERTHED_VESSEL, DISTANT_VESSEL], updatedAt: OBSERVED_AT },
  listCameras: { items: [ROAD_CAMERA] },
  getTraffic: { items: [ROAD_SEGMENT], updatedAt: OBSERVED_AT },
  getWeather: WEATHER,
  listFeedHealth: { items: [FEED] },
};
