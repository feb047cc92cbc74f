import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Camera } from '@/contract/cameras';
import { RemoteImage } from '@/src/components/common';

interface SnapshotProps extends Pick<
  ComponentProps<typeof RemoteImage>,
  'contentFit' | 'className'
> {
  camera: Camera;
  isThumbnail?: boolean;
}

export function Snapshot({ camera, isThumbnail = false, ...imageProps }: SnapshotProps) {
  const { t } = useTranslation();
  return (
    <RemoteImage
      url={isThumbnail ? camera.thumbnailUrl : camera.imageUrl}
      label={t('cameras.snapshot', { name: camera.name })}
      unavailableText={t('cameras.unavailable')}
      className="aspect-video w-full rounded-control"
      {...imageProps}
    />
  );
}
