import { getRandom, getRandomBetween, listSteps, pickRandomItem } from '../random';
import {
  drawBox,
  drawGlow,
  drawPanel,
  drawSurface,
  shadeColor,
  type Point,
  type Sprite,
  type View,
} from './view';

const CONTAINER_COLORS = [
  '#b5452f',
  '#2f6398',
  '#d07f2a',
  '#3d7d5c',
  '#8d3a34',
  '#c5c9c9',
  '#24466f',
  '#4f9fb0',
];
const VEHICLE_COLORS = ['#e4e6e6', '#e4e6e6', '#aab1b8', '#b3312c', '#2c5590', '#363b42'];
const CHASSIS_COLOR = '#23262b';
const SHADOW_FILL = 'rgba(10,14,24,0.3)';
const MAX_DETAIL_DISTANCE = 100;
export const STEEL_COLOR = '#a9b0b5';

function drawContainer(view: View, corner: Point, length: number, seed: string): string {
  const [x, y, z] = corner;
  const color = pickRandomItem(CONTAINER_COLORS, seed, 'container');
  const barOffsets = z < MAX_DETAIL_DISTANCE ? [0.45, 0.95, 1.4, 1.9] : [];
  const doorBars = barOffsets.map((offset) =>
    drawPanel(view, [x + offset, y + 0.15, z], 0.07, 2.25, shadeColor(view, color, 1.3)),
  );
  return drawBox(view, { corner, size: [2.44, 2.55, length], color }) + doorBars.join('');
}

export function createStack(view: View, x: number, z: number, maxTiers: number): Sprite {
  const seed = [view.cameraId, x, z].join();
  const tiers = listSteps(-1, getRandomBetween(0.6, maxTiers, seed), 1);
  const svg = tiers.map((tier) => drawContainer(view, [x, tier * 2.62, z], 12.2, seed + tier));
  return { x, z, svg: drawSurface(view, [x, 0, z - 1], 3.6, 13, SHADOW_FILL) + svg.join('') };
}

function drawVehicleLights(
  view: View,
  [x, y, z]: Point,
  width: number,
  isOncoming: boolean,
): string {
  return [x + 0.1, x + width - 0.45]
    .map(
      (lightX) =>
        drawPanel(view, [lightX, y, z], 0.35, 0.18, isOncoming ? '#fff8e0' : '#e2382a') +
        drawGlow(view, [lightX + 0.17, y + 0.1, z], [0.9, 0.8], isOncoming ? 'lamp' : 'tail'),
    )
    .join('');
}

/** A tractor and chassis seen from behind, 16 meters long. */
export function createTruck(view: View, x: number, z: number): Sprite {
  const seed = [view.cameraId, view.frameId, x, z].join();
  const cabColor = pickRandomItem(VEHICLE_COLORS, seed, 'cab');
  const wheels = [14.5, 11, 1.6, 0.3].flatMap((offset) =>
    [x, x + 1.8].map((wheelX) =>
      drawBox(view, { corner: [wheelX, 0, z + offset], size: [0.64, 1, 1], color: CHASSIS_COLOR }),
    ),
  );
  const isLoaded = getRandom(seed, 'load') < 0.88;
  const parts = [
    drawSurface(view, [x - 0.1, 0, z - 0.6], 3.3, 16.5, SHADOW_FILL),
    ...wheels,
    drawBox(view, { corner: [x + 0.1, 0.8, z + 13.2], size: [2.25, 2.6, 2.8], color: cabColor }),
    drawPanel(view, [x + 0.6, 2.3, z + 13.2], 1.25, 0.6, CHASSIS_COLOR),
    drawBox(view, { corner: [x + 0.7, 0.9, z], size: [1.05, 0.3, 13.2], color: '#3c4148' }),
    drawBox(view, { corner: [x, 0.85, z], size: [2.44, 0.35, 0.3], color: '#3c4148' }),
    isLoaded ? drawContainer(view, [x, 1.2, z], 12.2, seed) : '',
    drawVehicleLights(view, [x, 0.92, z], 2.44, false),
  ];
  return { x, z, svg: parts.join('') };
}

export function createCar(view: View, x: number, z: number, isOncoming: boolean): Sprite {
  const color = pickRandomItem(VEHICLE_COLORS, view.frameId, x, z);
  const left = x + 0.3;
  const parts = [
    drawSurface(view, [left - 0.1, 0, z - 0.4], 2.3, 5, SHADOW_FILL),
    drawBox(view, {
      corner: [left + 0.05, 0, z + 0.4],
      size: [1.75, 0.4, 3.7],
      color: CHASSIS_COLOR,
    }),
    drawBox(view, { corner: [left, 0.3, z], size: [1.85, 0.65, 4.5], color }),
    drawBox(view, { corner: [left + 0.15, 0.95, z + 1], size: [1.55, 0.5, 2.2], color: '#2b3a48' }),
    drawSurface(view, [left + 0.15, 1.45, z + 1], 1.55, 2.2, shadeColor(view, color, 1.14)),
    drawVehicleLights(view, [left, 0.65, z], 1.85, isOncoming),
  ];
  return { x, z, svg: parts.join('') };
}

export function createLightPole(view: View, x: number, z: number, height: number): Sprite {
  const parts = [
    drawBox(view, { corner: [x, 0, z], size: [0.25, height, 0.25], color: STEEL_COLOR }),
    drawBox(view, { corner: [x - 1, height, z], size: [2.25, 0.35, 0.5], color: '#d9dde0' }),
    drawGlow(view, [x + 0.1, height, z], [6, 4.5], 'lamp'),
  ];
  return { x, z, svg: parts.join('') };
}

/** The light that a pole casts on the ground. */
export function drawLightPool(view: View, { x, z }: Sprite): string {
  return drawGlow(view, [x, 0, z], [24, 480 / z], 'pool');
}

export function drawLaneLine(view: View, x: number, length: number, color = '#e8e6dc'): string {
  return drawSurface(view, [x, 0, 30], 0.16, length, shadeColor(view, color));
}

export function drawDashedLine(view: View, x: number): string {
  const fill = shadeColor(view, '#e8e6dc');
  return listSteps(30, 300, 11)
    .map((z) => drawSurface(view, [x, 0, z], 0.16, 4, fill))
    .join('');
}
