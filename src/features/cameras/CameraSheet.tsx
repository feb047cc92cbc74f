import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Camera } from '@/contract/cameras';
import { Button, Sheet, UpdateTime } from '@/src/components/common';
import { Snapshot } from './Snapshot';

interface CameraSheetProps {
  /** The sheet is open while this is set. */
  camera: Camera | undefined;
  onClose: () => void;
}

export function CameraSheet({ camera, onClose }: CameraSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Sheet title={camera?.name ?? ''} isOpen={camera !== undefined} onClose={onClose}>
      {camera && (
        <>
          <Snapshot camera={camera} isThumbnail />
          <UpdateTime observedAt={camera.capturedAt} wording="captured" />
          {camera.imageUrl !== null && (
            <Button
              variant="tinted"
              icon="expand-outline"
              label={t('cameras.fullScreen')}
              onPress={() => navigation.navigate('Camera', { cameraId: camera.id })}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
