import { getRandom, getRandomBetween, listSteps } from '../random';
import { drawScene } from './backdrop';
import {
  createCar,
  createLightPole,
  createTruck,
  drawDashedLine,
  drawLaneLine,
  drawLightPool,
  STEEL_COLOR,
} from './objects';
import {
  createView,
  drawBox,
  drawPanel,
  drawSprites,
  drawSurface,
  shadeColor,
  type SceneOptions,
  type Sprite,
  type View,
} from './view';

const LANE_WIDTH = 3.7;
const ROAD_LENGTH = 560;
const LANE_XS = [2, 2 + LANE_WIDTH, 2 + 2 * LANE_WIDTH];
const ONCOMING_LANE_XS = LANE_XS.map((x) => -x - LANE_WIDTH);

function listLaneVehicles(view: View, laneX: number, isOncoming: boolean): Sprite[] {
  const x = laneX + 0.6;
  const density = isOncoming ? view.density * 0.6 : view.density;
  const meanGap = 4 + 70 * (1 - density) ** 2.5;
  const truckShare = isOncoming ? 0 : laneX / 16;
  const getGap = (z: number) =>
    meanGap * getRandomBetween(0.4, 1.6, view.cameraId, view.frameId, x, z);
  const vehicles: Sprite[] = [];
  for (let z = 30 + getGap(0) / 2; z < 380; z += getGap(z)) {
    const isTruck = getRandom(view.frameId, x, z, 'truck') < truckShare;
    vehicles.push(isTruck ? createTruck(view, x, z) : createCar(view, x, z, isOncoming));
    z += isTruck ? 16 : 4.5;
  }
  return vehicles;
}

function createWarehouse(view: View, x: number, z: number): Sprite {
  const height = getRandomBetween(5, 9, view.cameraId, x, z);
  const color = height > 7 ? '#cfc7b6' : '#a9b6bd';
  const doorFill = view.hasLampsOn ? '#d9b06a' : '#59626b';
  const doors = listSteps(0, 22, 5).map((offset) =>
    drawPanel(view, [x + offset - 1, 0, z], 2.6, 3, doorFill),
  );
  return {
    x,
    z,
    svg: drawBox(view, { corner: [x, 0, z], size: [26, height, 38], color }) + doors.join(''),
  };
}

function createExitSign(view: View, z: number): Sprite {
  const textFill = shadeColor(view, '#ffffff', 1.6);
  const parts = [
    drawBox(view, { corner: [15.5, 0, z], size: [0.45, 9, 0.45], color: STEEL_COLOR }),
    drawBox(view, { corner: [4, 8, z], size: [11.5, 0.45, 0.45], color: STEEL_COLOR }),
    drawPanel(view, [4.4, 6.6, z], 8.2, 3.4, textFill),
    drawPanel(view, [4.52, 6.72, z], 7.96, 3.16, shadeColor(view, '#17714a', 1.1)),
    drawPanel(view, [5.4, 8.7, z], 6.2, 0.45, textFill),
    drawPanel(view, [6.4, 7.5, z], 4.2, 0.45, textFill),
  ];
  // It hangs above the traffic, so it is drawn last.
  return { x: view.cameraX, z, svg: parts.join('') };
}

export function drawFreewayScene(options: SceneOptions): string {
  const view = createView(options, 12);
  const poles = listSteps(40, 400, 62).map((z) => createLightPole(view, -0.1, z, 12));
  const barrier = drawBox(view, {
    corner: [-0.35, 0, 30],
    size: [0.7, 0.9, ROAD_LENGTH],
    color: '#c2bfb4',
  });
  const sprites = [
    ...LANE_XS.flatMap((x) => listLaneVehicles(view, x, false)),
    ...ONCOMING_LANE_XS.flatMap((x) => listLaneVehicles(view, x, true)),
    ...[-92, -54, 28, 66].flatMap((x) =>
      listSteps(90, 400, 58).map((z) => createWarehouse(view, x, z)),
    ),
    { x: -0.1, z: ROAD_LENGTH, svg: barrier },
    ...poles,
    createExitSign(view, getRandomBetween(95, 135, view.cameraId)),
  ];
  return drawScene(view, '#93957a', [
    drawSurface(view, [-16, 0, 30], 32, ROAD_LENGTH, shadeColor(view, '#62666c')),
    ...[-13.2, 13.1].map((x) => drawLaneLine(view, x, ROAD_LENGTH)),
    ...[-2, 1.85].map((x) => drawLaneLine(view, x, ROAD_LENGTH, '#e5b923')),
    ...LANE_XS.slice(1).flatMap((x) => [drawDashedLine(view, x), drawDashedLine(view, -x)]),
    ...poles.map((pole) => drawLightPool(view, pole)),
    drawSprites(view, sprites),
  ]);
}
