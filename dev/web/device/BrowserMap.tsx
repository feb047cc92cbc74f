import './map.css';
import * as Leaflet from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { TOUCH_TARGET } from '@/src/constants/layout';
import { MAP_STYLE } from '@/src/device/constants';
import type { Coordinate, MapPin, MapProps } from '@/src/device/types';
import { useTheme } from '@/src/providers/ThemeProvider';
import { createHarborLayer, HARBOR_COLORS } from './harborLayer';

function toLatLng({ lat, lon }: Coordinate): Leaflet.LatLngTuple {
  return [lat, lon];
}

function createMarker({ coordinate, title, color, isSelected }: MapPin, onPress: () => void) {
  const icon = Leaflet.divIcon({
    className: 'harbor-pin',
    iconSize: [TOUCH_TARGET, TOUCH_TARGET],
    iconAnchor: [TOUCH_TARGET / 2, TOUCH_TARGET],
    html: `<svg viewBox="0 0 48 48" aria-hidden="true">
      <path d="M24 47c-4-8-12-14-12-22a12 12 0 0 1 24 0c0 8-8 14-12 22Z" fill="${color}"
        stroke="var(--color-card)" stroke-width="1.5"/>
      <circle cx="24" cy="25" r="4.5" fill="var(--color-card)"/>
    </svg>`,
  });
  // Leaflet stacks pins by their y position, so one pin's height covers any that overlap it.
  const zIndexOffset = isSelected ? TOUCH_TARGET : 0;
  return Leaflet.marker(toLatLng(coordinate), { icon, title, zIndexOffset, riseOnHover: true })
    .on('click', onPress)
    .on('keypress', ({ originalEvent }) => {
      if (originalEvent.key === 'Enter' || originalEvent.key === ' ') onPress();
    });
}

export function BrowserMap(props: MapProps) {
  const { label, bounds, pins = [], polygons = [], polylines = [], isInteractive = true } = props;
  const { scheme } = useTheme();
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Leaflet.Map>();

  const handleMapPress = useEffectEvent(({ latlng }: Leaflet.LeafletMouseEvent) =>
    props.onPress?.({ lat: latlng.lat, lon: latlng.lng }),
  );
  const handleOverlayPress = useEffectEvent((kind: 'pins' | 'polygons', id: string) =>
    props[kind]?.find((overlay) => overlay.id === id)?.onPress?.(),
  );

  const createOverlayLayer = useEffectEvent(() =>
    Leaflet.layerGroup([
      ...polygons.map(({ id, coordinates, color, onPress }) =>
        Leaflet.polygon(coordinates.map(toLatLng), {
          color,
          weight: MAP_STYLE.polygonStrokeWidth,
          fillColor: color + MAP_STYLE.polygonFillAlpha,
          fillOpacity: 1,
          interactive: onPress !== undefined,
          bubblingMouseEvents: false,
        }).on('click', () => handleOverlayPress('polygons', id)),
      ),
      ...polylines.map(({ coordinates, color, width, isDashed }) =>
        Leaflet.polyline(coordinates.map(toLatLng), {
          color,
          weight: width ?? MAP_STYLE.polylineWidth,
          dashArray: isDashed ? MAP_STYLE.dashPattern : undefined,
          interactive: false,
        }),
      ),
      ...pins.map((pin) => createMarker(pin, () => handleOverlayPress('pins', pin.id))),
    ]),
  );

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return undefined;
    const createdMap = Leaflet.map(container, {
      attributionControl: false,
      zoomControl: false,
      // A zoom transition that ends after the map is removed throws.
      zoomAnimation: false,
      trackResize: false,
      zoomSnap: 0.25,
      maxZoom: 19,
      dragging: isInteractive,
      keyboard: isInteractive,
      touchZoom: isInteractive,
      scrollWheelZoom: isInteractive,
      doubleClickZoom: isInteractive,
    }).on('click', (event) => handleMapPress(event));

    // A covered screen has no size, and bounds can be fitted only to a map that has one.
    const observer = new ResizeObserver(() => {
      if (container.clientHeight === 0) return;
      createdMap.invalidateSize();
      setMap(createdMap);
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      createdMap.remove();
    };
  }, [isInteractive]);

  useEffect(() => {
    const { south, west, north, east } = bounds;
    map?.fitBounds(Leaflet.latLngBounds([south, west], [north, east]), { animate: false });
  }, [map, bounds]);

  useEffect(() => {
    const layer = map && createHarborLayer(scheme).addTo(map);
    return () => void layer?.remove();
  }, [map, scheme]);

  // Compared by value, so that a re-render does not replace a focused or half-clicked pin.
  const overlayKey = JSON.stringify([pins, polygons, polylines]);
  useEffect(() => {
    const layer = map && createOverlayLayer().addTo(map);
    return () => void layer?.remove();
  }, [map, overlayKey]);

  return (
    <div className="harbor-map" style={{ background: HARBOR_COLORS[scheme].land }}>
      <div ref={containerRef} role="region" aria-label={label} />
    </div>
  );
}
