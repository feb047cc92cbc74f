import sharp from 'sharp';
import { getGateState, listOpenWindows } from '@/contract/rules/gateHours';
import { getPortHour } from './congestion';
import { FREE_FLOW_MPH, getRoadSpeedMph, type RoadId } from './roads';
import { drawFreewayScene } from './scenes/freeway';
import { drawGateScene, drawYardScene } from './scenes/terminal';
import type { SceneOptions } from './scenes/view';
import { DEMO_TERMINALS, getTypicalTimes, type DemoTerminal } from './terminals';

export interface DemoCamera {
  id: string;
  name: string;
  terminal?: string;
  lat: number;
  lon: number;
  drawScene: (options: SceneOptions) => string;
  /** From 0 (empty) to 1 (full). */
  getDensity: (at: Date, timeZone: string) => number;
}

const FULL_QUEUE_WAIT_MIN = 55;

/** This camera never sends a snapshot, so the app shows its placeholder. */
export const OFFLINE_CAMERA_ID = 'CMT-yard';

function listTerminalCameras(terminal: DemoTerminal): DemoCamera[] {
  const { code, lat, lon } = terminal;
  const getDensity = (at: Date, timeZone: string) =>
    getGateState(listOpenWindows(terminal.gateHours, at, timeZone), at).isOpen
      ? getTypicalTimes(terminal, at, timeZone).pregateWaitMin / FULL_QUEUE_WAIT_MIN
      : 0;
  const shared = { terminal: code, lon, getDensity };
  return [
    { ...shared, id: `${code}-gate`, name: 'Entry gate', lat, drawScene: drawGateScene },
    {
      ...shared,
      id: `${code}-yard`,
      name: 'Import yard',
      lat: lat - 0.001,
      drawScene: drawYardScene,
    },
  ];
}

function createRoadCamera(roadId: RoadId, name: string, lat: number, lon: number): DemoCamera {
  const getDensity = (at: Date, timeZone: string) =>
    1 - getRoadSpeedMph(roadId, at, timeZone) / FREE_FLOW_MPH;
  return { id: `road-${roadId}`, name, lat, lon, drawScene: drawFreewayScene, getDensity };
}

export const DEMO_CAMERAS: DemoCamera[] = [
  ...DEMO_TERMINALS.flatMap(listTerminalCameras),
  createRoadCamera('110-2', 'I-110 at Anaheim St', 33.7788, -118.2826),
  createRoadCamera('710-2', 'I-710 at Pacific Coast Hwy', 33.79, -118.2075),
  createRoadCamera('47-1', 'SR-47 at Ferry St', 33.75, -118.2613),
  createRoadCamera('47-3', 'Ocean Blvd at SR-47', 33.7595, -118.2388),
  createRoadCamera('103-1', 'SR-103 at Anaheim St', 33.781, -118.2338),
];

export function renderSnapshot(camera: DemoCamera, at: Date, timeZone: string): Promise<Buffer> {
  const svg = camera.drawScene({
    cameraId: camera.id,
    frameId: at.getTime(),
    hour: getPortHour(at, timeZone),
    density: Math.min(1, camera.getDensity(at, timeZone)),
  });
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}
