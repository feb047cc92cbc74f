/// <reference types="nativewind/types" />

declare module '*.css';

declare namespace NodeJS {
  interface ProcessEnv {
    /** The server's origin, without `/api`. Expo inlines it into the bundle. */
    EXPO_PUBLIC_API_URL?: string;
    DATABASE_URL?: string;
  }
}
