import { getRandom, getRandomBetween, listSteps, pickRandomItem } from '../random';
import { drawScene } from './backdrop';
import {
  createLightPole,
  createStack,
  createTruck,
  drawDashedLine,
  drawLaneLine,
  drawLightPool,
  STEEL_COLOR,
} from './objects';
import {
  createView,
  drawBox,
  drawGlow,
  drawPanel,
  drawSprites,
  drawSurface,
  shadeColor,
  type SceneOptions,
  type Sprite,
  type View,
} from './view';

const BRAND_COLORS = ['#1f5c99', '#c2492e', '#1e7a6b', '#d99a20'];
const LANE_WIDTH = 5;
const GATE_HALF_WIDTH = 15;
const GATE_Z = 112;
const TRUCK_SPACING = 18.5;

/** Trucks line up from `headZ` toward the camera. */
function listQueue(view: View, x: number, headZ: number, maxTrucks: number): Sprite[] {
  const truckCount = view.density * maxTrucks + getRandom(view.frameId, view.cameraId, x);
  return listSteps(0, Math.min(maxTrucks, truckCount), 1).map((position) =>
    createTruck(
      view,
      x,
      headZ - position * TRUCK_SPACING + getRandomBetween(0, 2, view.frameId, x, position),
    ),
  );
}

function listStacks(view: View, columnXs: number[], rowZs: number[], maxTiers: number): Sprite[] {
  return columnXs.flatMap((x) => rowZs.map((z) => createStack(view, x, z, maxTiers)));
}

function drawGateCanopy(view: View, laneEdges: number[]): string {
  const color = pickRandomItem(BRAND_COLORS, view.cameraId, 'brand');
  const left = -GATE_HALF_WIDTH - 1.5;
  const booths = laneEdges.flatMap((x) => [
    drawBox(view, { corner: [x - 0.2, 0, GATE_Z + 2], size: [0.4, 6.2, 0.4], color: STEEL_COLOR }),
    drawBox(view, { corner: [x - 0.6, 0, GATE_Z], size: [1.2, 2.7, 2], color: '#e6e4dc' }),
    drawPanel(view, [x - 0.45, 1.4, GATE_Z], 0.9, 0.9, view.hasLampsOn ? '#ffe2a0' : '#35506a'),
    drawBox(view, { corner: [x - 0.5, 0, GATE_Z - 5], size: [1, 0.6, 4], color: '#e5b923' }),
  ]);
  const signals = laneEdges
    .slice(1)
    .flatMap((x) => [
      drawPanel(view, [x - 3.2, 6.6, GATE_Z], 1.4, 1.1, '#14181d'),
      drawPanel(view, [x - 2.85, 6.85, GATE_Z], 0.7, 0.6, '#49e07f'),
      drawGlow(view, [x - 2.5, 5.9, GATE_Z], [3, 1.6], 'lamp'),
    ]);
  return [
    drawSurface(view, [left, 0, GATE_Z - 2], -2 * left, 12, 'rgba(10,14,24,0.25)'),
    drawGlow(view, [0, 0, GATE_Z - 6], [26, 4], 'pool'),
    ...booths,
    drawBox(view, { corner: [left, 6.2, GATE_Z], size: [-2 * left, 1.9, 10], color }),
    drawSurface(view, [left, 8.1, GATE_Z], -2 * left, 10, shadeColor(view, '#e3e6e8')),
    ...signals,
  ].join('');
}

export function drawGateScene(options: SceneOptions): string {
  const view = createView(options, 17);
  const laneEdges = listSteps(-GATE_HALF_WIDTH - 1, GATE_HALF_WIDTH, LANE_WIDTH);
  const trucks = laneEdges.slice(1).flatMap((x) => listQueue(view, x - 3.7, GATE_Z, 4));
  const poles = [-19, 19].flatMap((x) => [76, 106].map((z) => createLightPole(view, x, z, 17)));
  const sideStacks = listStacks(view, [-32, -29.3, -26.6, 24.2, 26.9, 29.6], [66, 80, 94], 2.6);
  const yardColumns = listSteps(-88, 88, 2.75).filter((x) => Math.abs(x % 22) > 4);
  return drawScene(view, '#787c80', [
    drawSprites(view, listStacks(view, yardColumns, [175, 190], 3.6)),
    ...laneEdges.map((x) => drawLaneLine(view, x, GATE_Z - 30)),
    ...poles.map((pole) => drawLightPool(view, pole)),
    drawGateCanopy(view, laneEdges),
    drawSprites(view, [...trucks, ...poles, ...sideStacks]),
  ]);
}

/** A gantry crane that straddles the truck lanes. */
function drawYardCrane(view: View, z: number): string {
  const color = pickRandomItem(['#e8b422', '#e5e7e6', '#d9662b'], view.cameraId, 'crane');
  const trolleyX = getRandomBetween(-6, 2, view.cameraId, view.frameId);
  const legs = [z + 6, z].flatMap((legZ) => [
    ...[-8.6, 7.7].map((x) => drawBox(view, { corner: [x, 0, legZ], size: [0.9, 18, 0.9], color })),
    drawBox(view, { corner: [-9.5, 18, legZ], size: [19, 1.5, 1], color }),
  ]);
  const cables = [0.9, 2.9].map((offset) =>
    drawPanel(view, [trolleyX + offset, 11.5, z], 0.1, 6, '#23262b'),
  );
  return [
    ...legs,
    ...cables,
    drawBox(view, { corner: [trolleyX, 16.6, z], size: [4, 1.4, 4], color: '#4a5159' }),
    drawBox(view, {
      corner: [trolleyX + 0.75, 9, z - 2],
      size: [2.44, 2.55, 12],
      color: '#b5452f',
    }),
    ...[-6, 6].map((x) => drawGlow(view, [x, 17.7, z], [5, 4], 'lamp')),
  ].join('');
}

export function drawYardScene(options: SceneOptions): string {
  const view = createView(options, 5);
  const craneZ = 127;
  const columnXs = listSteps(9, 44, 2.75)
    .filter((x) => x < 24 || x > 31)
    .flatMap((x) => [x - 1, -x - 1.4]);
  const trucks = [-5.5, 2.5].flatMap((x) => listQueue(view, x, craneZ, 4));
  const poles = [createLightPole(view, -9, 70, 19), createLightPole(view, 8.8, 100, 19)];
  return drawScene(view, '#85878a', [
    ...[-7, 7].map((x) => drawLaneLine(view, x, 400, '#e5b923')),
    drawDashedLine(view, 0),
    ...poles.map((pole) => drawLightPool(view, pole)),
    drawSprites(view, listStacks(view, columnXs, listSteps(craneZ, 200, 14), 3.6)),
    drawYardCrane(view, craneZ),
    drawSprites(view, [
      ...listStacks(view, columnXs, listSteps(42, craneZ - 13, 14), 3.2),
      ...trucks,
      ...poles,
    ]),
  ]);
}
