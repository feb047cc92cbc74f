import { getRandomBetween, listSteps } from '../random';
import { HORIZON_Y, IMAGE_HEIGHT, IMAGE_WIDTH, shadeColor, type View } from './view';

function defineGlow(id: string, color: string, opacity: number, falloff: number): string {
  return `<radialGradient id="${id}">
    <stop stop-color="${color}" stop-opacity="${opacity}"/>
    <stop offset="${falloff}" stop-color="${color}" stop-opacity="${opacity * 0.4}"/>
    <stop offset="1" stop-color="${color}" stop-opacity="0"/>
  </radialGradient>`;
}

function drawCloud({ cameraId, hour, hasLampsOn }: View, index: number): string {
  const getValue = (min: number, max: number, label: string) =>
    getRandomBetween(min, max, cameraId, Math.floor(hour), index, label);
  return `<ellipse cx="${getValue(0, IMAGE_WIDTH, 'x')}" cy="${getValue(15, 100, 'y')}"
    rx="${getValue(90, 220, 'width')}" ry="${getValue(10, 22, 'height')}"
    fill="url(#cloud)" fill-opacity="${hasLampsOn ? 0.12 : 1}"/>`;
}

function drawQuayCrane(view: View, slotX: number): string {
  const x = slotX + getRandomBetween(-35, 35, view.cameraId, slotX);
  const scale = getRandomBetween(0.75, 1.05, view.cameraId, slotX, 'scale');
  const [tipX, tipY] = scale > 0.93 ? [38, -104] : [72, -46];
  const frame = 'M0 0V-46M22 0V-46M0-20H22L0-46M-22-46H22L14-74L0-46M14-74L-20-46';
  const beacon = view.hasLampsOn
    ? '<circle cx="14" cy="-75" r="6" fill="url(#tail)"/><circle cx="11" cy="-42" r="10" fill="url(#lamp)"/>'
    : '';
  return `<g transform="translate(${x} ${HORIZON_Y + 22}) scale(${scale})">
    <g fill="none" stroke="${view.skylineColor}" stroke-linejoin="round">
      <path d="${frame}M22-46L${tipX} ${tipY}" stroke-width="3"/>
      <path d="M14-74L${tipX} ${tipY}"/><path d="M-14-50H2" stroke-width="7"/>
    </g>${beacon}</g>`;
}

function drawSkylineBlock({ cameraId, skylineColor }: View, x: number): string {
  const height = getRandomBetween(16, 32, cameraId, x, 'block');
  return `<rect x="${x}" y="${HORIZON_Y + 28 - height}" width="31" height="${height}" fill="${skylineColor}"/>`;
}

/** A complete SVG image: sky, distant cranes and ground, then `layers` in order. */
export function drawScene(view: View, groundColor: string, layers: string[]): string {
  const [zenithColor, horizonColor] = view.skyColors;
  const groundY = HORIZON_Y + 27;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_WIDTH}" height="${IMAGE_HEIGHT}">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="${zenithColor}"/><stop offset="0.9" stop-color="${horizonColor}"/>
    </linearGradient>
    <linearGradient id="ground" x2="0" y2="1">
      <stop stop-color="${view.skylineColor}"/>
      <stop offset="0.2" stop-color="${shadeColor(view, groundColor, 1.1)}"/>
      <stop offset="1" stop-color="${shadeColor(view, groundColor, 0.8)}"/>
    </linearGradient>
    ${defineGlow('cloud', '#ffffff', 0.85, 0.6)}${defineGlow('lamp', '#fff0c4', 1, 0.22)}
    ${defineGlow('pool', '#ffcf87', 0.42, 0.5)}${defineGlow('tail', '#ff3524', 1, 0.3)}
    <rect width="100%" height="${groundY}" fill="url(#sky)"/>
    ${listSteps(0, 6, 1)
      .map((index) => drawCloud(view, index))
      .join('')}
    <path d="M0 150Q130 108 290 140T600 150T960 132V${groundY}H0" fill="${view.skylineColor}" fill-opacity="0.35"/>
    ${listSteps(0, IMAGE_WIDTH, 125)
      .map((x) => drawQuayCrane(view, x - 50))
      .join('')}
    ${listSteps(-1, IMAGE_WIDTH, 30)
      .map((x) => drawSkylineBlock(view, x))
      .join('')}
    <rect y="${groundY}" width="100%" height="${IMAGE_HEIGHT - groundY}" fill="url(#ground)"/>
    ${layers.join('')}
  </svg>`;
}
