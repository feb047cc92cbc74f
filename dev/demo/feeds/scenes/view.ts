import { getRandom } from '../random';

export const IMAGE_WIDTH = 960;
export const IMAGE_HEIGHT = 540;
export const HORIZON_Y = 165;

const FOCAL_LENGTH = 1250;
const CAMERA_HEIGHT = 13;
/** The distance at which the scene's center line crosses the middle of the image. */
const FOCUS_DISTANCE = 85;

/** In meters: x runs right, y up and z away from the camera. */
export type Point = [x: number, y: number, z: number];

/** `corner` is the near bottom left. */
export interface Box {
  corner: Point;
  size: Point;
  color: string;
}

export interface SceneOptions {
  /** Seeds what stays in place. */
  cameraId: string;
  /** Seeds what moves. */
  frameId: number;
  hour: number;
  density: number;
}

interface Lighting {
  /** From the top of the image to the horizon. */
  skyColors: [string, string];
  skylineColor: string;
  /** Multiplies red, green and blue. */
  tint: number[];
  hasLampsOn: boolean;
}

const LIGHTING = {
  day: {
    skyColors: ['#6ea9dc', '#dfeaf0'],
    skylineColor: '#93a9bb',
    tint: [1, 1, 1],
    hasLampsOn: false,
  },
  twilight: {
    skyColors: ['#4d5f96', '#f6b784'],
    skylineColor: '#76688a',
    tint: [0.85, 0.72, 0.7],
    hasLampsOn: true,
  },
  night: {
    skyColors: ['#070d1f', '#2c3352'],
    skylineColor: '#141a2e',
    tint: [0.46, 0.45, 0.52],
    hasLampsOn: true,
  },
} satisfies Record<string, Lighting>;

export interface View extends SceneOptions, Lighting {
  cameraX: number;
}

function getLighting(hour: number): Lighting {
  if (hour >= 7 && hour < 17.5) return LIGHTING.day;
  return hour >= 5.5 && hour < 19 ? LIGHTING.twilight : LIGHTING.night;
}

/** The camera stands `sideOffset` meters to one side of the center line. */
export function createView(options: SceneOptions, sideOffset: number): View {
  const side = getRandom(options.cameraId, 'side') < 0.5 ? -1 : 1;
  return { ...options, ...getLighting(options.hour), cameraX: side * sideOffset };
}

function projectPoint({ cameraX }: View, [x, y, z]: Point): [number, number] {
  const centerX = IMAGE_WIDTH / 2 + (cameraX * FOCAL_LENGTH) / FOCUS_DISTANCE;
  const scale = FOCAL_LENGTH / z;
  return [centerX + (x - cameraX) * scale, HORIZON_Y + (CAMERA_HEIGHT - y) * scale];
}

export function shadeColor({ tint }: View, color: string, brightness = 1): string {
  const channels = tint.map((factor, index) => {
    const value = Number.parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16);
    return Math.min(255, Math.round(value * factor * brightness));
  });
  return `rgb(${channels.join(',')})`;
}

function drawPolygon(view: View, points: Point[], fill: string): string {
  const coordinates = points.flatMap((point) => projectPoint(view, point));
  return `<polygon points="${coordinates.map((value) => value.toFixed(1)).join(' ')}" fill="${fill}"/>`;
}

/** A rectangle that faces the camera. */
export function drawPanel(
  view: View,
  [x, y, z]: Point,
  width: number,
  height: number,
  fill: string,
): string {
  const [right, top] = [x + width, y + height];
  return drawPolygon(
    view,
    [
      [x, y, z],
      [right, y, z],
      [right, top, z],
      [x, top, z],
    ],
    fill,
  );
}

/** A horizontal rectangle. */
export function drawSurface(
  view: View,
  [x, y, z]: Point,
  width: number,
  length: number,
  fill: string,
): string {
  const [right, far] = [x + width, z + length];
  return drawPolygon(
    view,
    [
      [x, y, z],
      [right, y, z],
      [right, y, far],
      [x, y, far],
    ],
    fill,
  );
}

export function drawBox(view: View, { corner, size, color }: Box): string {
  const [x, y, z] = corner;
  const [width, height, length] = size;
  const [top, far] = [y + height, z + length];
  const sideX = view.cameraX < x ? x : x + width;
  const side: Point[] = [
    [sideX, y, z],
    [sideX, y, far],
    [sideX, top, far],
    [sideX, top, z],
  ];
  const isBelowCamera = top < CAMERA_HEIGHT;
  return [
    drawPolygon(view, side, shadeColor(view, color, 0.72)),
    drawSurface(
      view,
      [x, isBelowCamera ? top : y, z],
      width,
      length,
      shadeColor(view, color, isBelowCamera ? 1.14 : 0.55),
    ),
    drawPanel(view, corner, width, height, shadeColor(view, color, 0.92)),
  ].join('');
}

/** Draws nothing in daylight. `radii` are in meters. */
export function drawGlow(
  view: View,
  center: Point,
  radii: [number, number],
  gradient: 'lamp' | 'pool' | 'tail',
): string {
  if (!view.hasLampsOn) return '';
  const [x, y] = projectPoint(view, center);
  const [radiusX, radiusY] = radii.map((radius) => (radius * FOCAL_LENGTH) / center[2]);
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="url(#${gradient})"/>`;
}

/** A drawn object and its position on the ground. */
export interface Sprite {
  x: number;
  z: number;
  svg: string;
}

/** Painter's algorithm for objects in lanes: outer lanes first, and each lane from its far end. */
export function drawSprites({ cameraX }: View, sprites: Sprite[]): string {
  return sprites
    .sort((a, b) => Math.abs(b.x - cameraX) - Math.abs(a.x - cameraX) || b.z - a.z)
    .map(({ svg }) => svg)
    .join('');
}
