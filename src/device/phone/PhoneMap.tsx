import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Marker,
  Polygon,
  Polyline,
  type LatLng,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';
import { useTheme } from '@/src/providers/ThemeProvider';
import { MAP_STYLE } from '../constants';
import type { Coordinate, MapBounds, MapProps } from '../types';

function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

function toRegion({ south, west, north, east }: MapBounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function PhoneMap({
  label,
  bounds,
  pins,
  polygons,
  polylines,
  isInteractive = true,
  onPress,
}: MapProps) {
  const { scheme } = useTheme();
  const mapRef = useRef<MapView>(null);
  const isReadyRef = useRef(false);

  useEffect(() => {
    if (isReadyRef.current) mapRef.current?.animateToRegion(toRegion(bounds));
  }, [bounds]);

  function handleMapReady() {
    isReadyRef.current = true;
    // `bounds` may have changed since `initialRegion` was read.
    mapRef.current?.animateToRegion(toRegion(bounds), 0);
  }

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent) {
    if (action !== 'marker-press')
      onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
  }

  return (
    <MapView
      // Android reads `userInterfaceStyle` only when it creates the view.
      key={scheme}
      ref={mapRef}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={scheme}
      initialRegion={toRegion(bounds)}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleMapReady}
      onPress={handlePress}
    >
      {polygons?.map((polygon) => (
        <Polygon
          key={polygon.id}
          coordinates={polygon.coordinates.map(toLatLng)}
          strokeColor={polygon.color}
          strokeWidth={MAP_STYLE.polygonStrokeWidth}
          fillColor={polygon.color + MAP_STYLE.polygonFillAlpha}
          tappable={polygon.onPress !== undefined}
          onPress={polygon.onPress}
        />
      ))}
      {polylines?.map((polyline) => (
        <Polyline
          key={polyline.id}
          coordinates={polyline.coordinates.map(toLatLng)}
          strokeColor={polyline.color}
          strokeWidth={polyline.width ?? MAP_STYLE.polylineWidth}
          lineDashPattern={polyline.isDashed ? MAP_STYLE.dashPattern : undefined}
        />
      ))}
      {pins?.map((pin) => (
        // Stock pins only: custom marker views clip or vanish on Android.
        <Marker
          key={`${pin.id}:${pin.color}`}
          coordinate={toLatLng(pin.coordinate)}
          title={pin.title}
          accessibilityLabel={pin.title}
          pinColor={pin.color}
          zIndex={pin.isSelected ? 1 : 0}
          onPress={pin.onPress}
        />
      ))}
    </MapView>
  );
}
