import type { ComponentType, ReactNode } from 'react';

export type Unsubscribe = () => void;

export interface Coordinate {
  lat: number;
  lon: number;
}

export interface MapBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface MapPin {
  id: string;
  coordinate: Coordinate;
  /** The pin's accessible name. */
  title: string;
  /** `#RRGGBB`. Android keeps only the hue. */
  color: string;
  /** Draws the pin above the others. */
  isSelected?: boolean;
  onPress?: () => void;
}

export interface MapShape {
  id: string;
  coordinates: Coordinate[];
  /** `#RRGGBB`. */
  color: string;
}

export interface MapProps {
  label: string;
  /** The map moves to show `bounds` whenever the object's identity changes. */
  bounds: MapBounds;
  pins?: MapPin[];
  polygons?: (MapShape & { onPress?: () => void })[];
  polylines?: (MapShape & { width?: number; isDashed?: boolean })[];
  /** False for a preview inside a scroll view. Defaults to true. */
  isInteractive?: boolean;
  onPress?: (coordinate: Coordinate) => void;
}

/** Values are wall-clock strings without a zone: `YYYY-MM-DD` or `HH:mm`, according to `mode`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** Empty when nothing is chosen yet. */
  value: string;
  /** The value that the picker opens at when `value` is empty. */
  defaultValue: string;
  /** `value` as a screen reader announces it. */
  valueText: string;
  minDate?: string;
  maxDate?: string;
  onChange: (value: string) => void;
  /** The closed field. Pressing it opens the picker. */
  children: ReactNode;
}

export type PushPermission = 'undetermined' | 'granted' | 'denied';

export interface PushToken {
  platform: 'ios' | 'android';
  /** The APNs or FCM device token. */
  token: string;
}

export interface PushService {
  getPermission: () => Promise<PushPermission>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission: () => Promise<PushPermission>;
  /** Registers with APNs or FCM. Without a network it rejects or stays pending. */
  getToken: () => Promise<PushToken>;
  /** Stops delivery to this device and clears its notifications. On Android it needs a network. */
  unregister: () => Promise<void>;
  /** Also fires after each `getToken`, so `listener` must not call that. */
  addTokenListener: (listener: (token: PushToken) => void) => Unsubscribe;
  /** Reports the data of each tapped notification once, including one that launched the app. */
  addTapListener: (listener: (data: unknown) => void) => Unsubscribe;
  /** Reports the data of each notification that arrives while the app is in the foreground. */
  addReceiveListener: (listener: (data: unknown) => void) => Unsubscribe;
}

export interface TokenStore {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

/** The platform services that an entry point passes to `createApp`. */
export interface Device {
  Map: ComponentType<MapProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  push: PushService;
  tokenStore: TokenStore;
  shareText: (content: { title: string; message: string }) => Promise<void>;
  /**
   * Resolves to null without permission or a position fix. The permission prompt appears only
   * when `shouldPrompt` is true.
   */
  getLocation: (options: { shouldPrompt: boolean }) => Promise<Coordinate | null>;
  openUrl: (url: string) => Promise<void>;
  openInMaps: (destination: Coordinate & { name: string }) => Promise<void>;
  openSettings: () => Promise<void>;
  /** Reports the current state, then each change. */
  addNetworkListener: (listener: (hasNetwork: boolean) => void) => Unsubscribe;
}
