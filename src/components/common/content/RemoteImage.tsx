import { Image, type ImageContentFit } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { resolveApiUrl } from '@/src/api/client';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface RemoteImageProps {
  /** An absolute URL or a server path. */
  url: string | null | undefined;
  label: string;
  /** Shown when `url` is missing or fails to load. */
  unavailableText: string;
  contentFit?: ImageContentFit;
  /** Sets the size. Defaults to the full width at 16:9. */
  className?: string;
}

export function RemoteImage({
  url,
  label,
  unavailableText,
  contentFit = 'cover',
  className = 'aspect-video w-full',
}: RemoteImageProps) {
  // Connectivity is part of the key, so that a failed image is requested again on reconnection.
  const attemptKey = `${url}:${useIsOffline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  const isAvailable = url && attemptKey !== failedAttemptKey;

  return (
    <View className={`items-center justify-center gap-1 overflow-hidden bg-muted ${className}`}>
      <Icon name={isAvailable ? 'image-outline' : 'videocam-off-outline'} size={28} color="hint" />
      {isAvailable ? (
        <Image
          source={resolveApiUrl(url)}
          accessible
          accessibilityLabel={label}
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedAttemptKey(attemptKey)}
        />
      ) : (
        <AppText variant="caption" color="secondary" className="px-2 text-center">
          {unavailableText}
        </AppText>
      )}
    </View>
  );
}
