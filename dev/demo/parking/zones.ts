import type { Polygon, Position } from '@/contract/geometry';
import { EQUIPMENT_SIZES } from '@/contract/primitives';
import type { ZoneInput } from '@/contract/zones';

const METERS_PER_DEGREE = 111_320;

interface Rectangle {
  lat: number;
  lon: number;
  widthMeters: number;
  depthMeters: number;
  /** Counterclockwise from east, so that a lot lines up with its pier. */
  angleDegrees: number;
}

function buildOutline({ lat, lon, widthMeters, depthMeters, angleDegrees }: Rectangle): Polygon {
  const angle = (angleDegrees * Math.PI) / 180;
  const metersPerLongitudeDegree = METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
  function getCorner(xSign: number, ySign: number): Position {
    const x = (xSign * widthMeters) / 2;
    const y = (ySign * depthMeters) / 2;
    const cornerLon = lon + (x * Math.cos(angle) - y * Math.sin(angle)) / metersPerLongitudeDegree;
    const cornerLat = lat + (x * Math.sin(angle) + y * Math.cos(angle)) / METERS_PER_DEGREE;
    return [Number(cornerLon.toFixed(6)), Number(cornerLat.toFixed(6))];
  }
  const first = getCorner(-1, -1);
  return {
    type: 'Polygon',
    coordinates: [[first, getCorner(1, -1), getCorner(1, 1), getCorner(-1, 1), first]],
  };
}

const RULES = {
  pass: { en: 'Show your pass at the gate.', es: 'Muestre su pase en la entrada.' },
  idling: {
    en: 'No idling for more than 5 minutes.',
    es: 'No deje el motor encendido más de 5 minutos.',
  },
  noDrop: { en: 'Keep the tractor with its chassis.', es: 'No desenganche el chasis del tractor.' },
  noRepairs: {
    en: 'No repairs or oil changes in the lot.',
    es: 'No se permiten reparaciones ni cambios de aceite.',
  },
  reefer: {
    en: 'Turn off the genset once you are plugged in.',
    es: 'Apague el generador al conectarse a la toma.',
  },
  quiet: { en: 'Quiet hours are 22:00 to 05:00.', es: 'Horario de silencio: de 22:00 a 05:00.' },
  twic: { en: 'Every person needs a TWIC card.', es: 'Toda persona necesita una tarjeta TWIC.' },
  seals: {
    en: 'Seals are checked on entry and exit.',
    es: 'Los sellos se revisan al entrar y al salir.',
  },
  noHazmat: {
    en: 'No placarded hazardous loads.',
    es: 'No se admiten cargas con carteles de material peligroso.',
  },
};

function buildRules(...names: (keyof typeof RULES)[]): Pick<ZoneInput, 'rules' | 'rulesEs'> {
  return {
    rules: names.map((name) => RULES[name].en).join('\n'),
    rulesEs: names.map((name) => RULES[name].es).join('\n'),
  };
}

/** Invented lots on the piers of Los Angeles and Long Beach. */
export const DEMO_ZONES = {
  harborGate: {
    name: 'Harbor Gate Lot',
    polygon: buildOutline({
      lat: 33.7605,
      lon: -118.2475,
      widthMeters: 260,
      depthMeters: 120,
      angleDegrees: 22,
    }),
    sizes: [...EQUIPMENT_SIZES],
    power: ['none'],
    totalSpaces: 60,
    hourlyRateCents: 500,
    dailyCapCents: 3000,
    mode: 'instant',
    cancelWindowHours: 2,
    amenities: ['restrooms', 'security', 'lighting', 'fenced', 'food'],
    ...buildRules('pass', 'idling', 'noDrop', 'noHazmat'),
  },
  reeferYard: {
    name: 'Icehouse Reefer Yard',
    polygon: buildOutline({
      lat: 33.7402,
      lon: -118.2575,
      widthMeters: 170,
      depthMeters: 90,
      angleDegrees: 19,
    }),
    sizes: ['chassis40', 'chassis45', 'reefer53'],
    power: ['240V', 'reefer480V'],
    totalSpaces: 18,
    hourlyRateCents: 900,
    dailyCapCents: 7200,
    mode: 'instant',
    cancelWindowHours: 4,
    amenities: ['restrooms', 'security', 'lighting', 'fenced'],
    ...buildRules('pass', 'reefer', 'noRepairs'),
  },
  cannery: {
    name: 'Cannery Corner',
    polygon: buildOutline({
      lat: 33.7334,
      lon: -118.2605,
      widthMeters: 70,
      depthMeters: 45,
      angleDegrees: 19,
    }),
    sizes: ['bobtail', 'chassis20', 'chassis40'],
    power: ['none'],
    totalSpaces: 4,
    hourlyRateCents: 400,
    dailyCapCents: 2200,
    mode: 'instant',
    cancelWindowHours: 1,
    amenities: ['lighting'],
    ...buildRules('idling', 'noDrop'),
  },
  restStop: {
    name: 'West Basin Rest Stop',
    polygon: buildOutline({
      lat: 33.7525,
      lon: -118.2775,
      widthMeters: 190,
      depthMeters: 110,
      angleDegrees: 119,
    }),
    sizes: [...EQUIPMENT_SIZES],
    power: ['none', '120V', '240V'],
    totalSpaces: 32,
    hourlyRateCents: 650,
    dailyCapCents: 4200,
    mode: 'instant',
    cancelWindowHours: 2,
    amenities: ['restrooms', 'showers', 'security', 'lighting', 'wifi', 'food'],
    ...buildRules('pass', 'quiet', 'idling', 'noHazmat'),
  },
  bobtailRow: {
    name: 'Bobtail Row',
    polygon: buildOutline({
      lat: 33.7765,
      lon: -118.2145,
      widthMeters: 150,
      depthMeters: 45,
      angleDegrees: 22,
    }),
    sizes: ['bobtail'],
    power: ['none', '120V'],
    totalSpaces: 24,
    hourlyRateCents: 300,
    dailyCapCents: 1800,
    mode: 'instant',
    cancelWindowHours: 1,
    amenities: ['restrooms', 'lighting'],
    ...buildRules('idling', 'noRepairs'),
  },
  staging: {
    name: 'Causeway Staging Yard',
    polygon: buildOutline({
      lat: 33.7575,
      lon: -118.2305,
      widthMeters: 320,
      depthMeters: 130,
      angleDegrees: 19,
    }),
    sizes: ['bobtail', 'chassis20', 'chassis40', 'chassis45'],
    power: ['none'],
    totalSpaces: 120,
    hourlyRateCents: 450,
    dailyCapCents: 3400,
    mode: 'instant',
    cancelWindowHours: 6,
    amenities: ['restrooms', 'lighting', 'fenced', 'scale'],
    ...buildRules('pass', 'idling', 'noRepairs'),
  },
  secureYard: {
    name: 'Outer Harbor Secure Yard',
    polygon: buildOutline({
      lat: 33.7295,
      lon: -118.2445,
      widthMeters: 200,
      depthMeters: 100,
      angleDegrees: 19,
    }),
    sizes: [...EQUIPMENT_SIZES],
    power: ['none', '240V', 'reefer480V'],
    totalSpaces: 20,
    hourlyRateCents: 1100,
    dailyCapCents: 8500,
    mode: 'approval',
    cancelWindowHours: 12,
    amenities: ['restrooms', 'security', 'lighting', 'fenced', 'scale'],
    ...buildRules('pass', 'twic', 'seals'),
  },
  longStay: {
    name: 'Lighthouse Long Stay',
    polygon: buildOutline({
      lat: 33.7215,
      lon: -118.2555,
      widthMeters: 220,
      depthMeters: 110,
      angleDegrees: 19,
    }),
    sizes: ['chassis20', 'chassis40', 'chassis45'],
    power: ['none'],
    totalSpaces: 40,
    hourlyRateCents: 600,
    dailyCapCents: 2500,
    mode: 'approval',
    cancelWindowHours: 24,
    amenities: ['security', 'lighting', 'fenced'],
    ...buildRules('pass', 'twic', 'noHazmat'),
  },
} satisfies Record<string, ZoneInput>;
