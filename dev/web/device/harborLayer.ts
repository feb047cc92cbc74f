import * as Leaflet from 'leaflet';
import type { ColorScheme } from '@/src/constants/colors';
import * as shapes from './harborShapes';

export const HARBOR_COLORS = {
  light: {
    land: '#F3F2EE',
    water: '#BFDBF0',
    pier: '#E5E4E2',
    street: '#FFFFFF',
    freeway: '#D3D0C8',
  },
  dark: {
    land: '#1D222C',
    water: '#0C1A2E',
    pier: '#282E3B',
    street: '#303848',
    freeway: '#465066',
  },
};

function parsePoint(point: string): Leaflet.LatLngTuple {
  const [x = 0, y = 0] = point.split(',').map(Number);
  return [shapes.GRID.north - y * shapes.GRID.latStep, shapes.GRID.west + x * shapes.GRID.lonStep];
}

function parsePoints(points: string): Leaflet.LatLngTuple[] {
  return points.trim().split(/\s+/).map(parsePoint);
}

/** The base map. It sits in the tile pane, beneath the shapes and pins of the app. */
export function createHarborLayer(scheme: ColorScheme): Leaflet.LayerGroup {
  const colors = HARBOR_COLORS[scheme];
  const baseOptions = { pane: 'tilePane', interactive: false };

  const createAreas = (areas: string[], fillColor: string) =>
    areas.map((points) =>
      Leaflet.polygon(parsePoints(points), {
        ...baseOptions,
        fillColor,
        fillOpacity: 1,
        stroke: false,
      }),
    );
  const createLines = (lines: string[], color: string, weight: number) =>
    Leaflet.polyline(lines.map(parsePoints), { ...baseOptions, color, weight });
  const labels = Object.entries(shapes.LABELS).map(([name, point]) =>
    Leaflet.marker(parsePoint(point), {
      pane: 'shadowPane',
      interactive: false,
      keyboard: false,
      icon: Leaflet.divIcon({
        className: 'harbor-label',
        html: `<span aria-hidden="true">${name}</span>`,
      }),
    }),
  );

  return Leaflet.layerGroup([
    ...createAreas(shapes.MAINLAND_PIERS, colors.pier),
    ...createAreas([shapes.BAY], colors.water),
    ...createAreas(shapes.ISLANDS, colors.pier),
    createLines(shapes.RIVERS, colors.water, 4),
    createLines(shapes.BREAKWATERS, colors.freeway, 2),
    createLines(shapes.STREETS, colors.street, 2),
    createLines(shapes.FREEWAYS, colors.freeway, 3.5),
    ...labels,
  ]);
}
