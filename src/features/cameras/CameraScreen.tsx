import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Camera } from '@/contract/cameras';
import { TRAFFIC_CAMERAS, useListCamerasQuery } from '@/src/api/cameras';
import { useGetTerminalQuery } from '@/src/api/terminals';
import {
  AppText,
  EmptyState,
  IconButton,
  QueryState,
  Screen,
  Spinner,
  UpdateTime,
} from '@/src/components/common';
import { usePolling } from '@/src/hooks/usePolling';
import type { ScreenProps } from '@/src/navigation/routes';
import { Snapshot } from './Snapshot';
import { ZoomView } from './ZoomView';

/** Reads the same query as the screen that opened this one, so that its cache serves both. */
function useCameras(terminalId: string | undefined) {
  const terminalQuery = useGetTerminalQuery(
    terminalId ? { params: { id: terminalId } } : skipToken,
  );
  const listQuery = useListCamerasQuery(terminalId ? skipToken : TRAFFIC_CAMERAS);
  return terminalId
    ? { ...terminalQuery, currentData: terminalQuery.currentData?.cameras }
    : { ...listQuery, currentData: listQuery.currentData?.items };
}

interface CameraPagerProps {
  cameras: Camera[];
  camera: Camera;
  onSelect: (cameraId: string) => void;
}

function CameraPager({ cameras, camera, onSelect }: CameraPagerProps) {
  const { t } = useTranslation();
  const index = cameras.indexOf(camera);
  const getButtonProps = (target: Camera | undefined) => ({
    isDisabled: !target,
    onPress: () => target && onSelect(target.id),
  });
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-back"
        label={t('cameras.previous')}
        {...getButtonProps(cameras[index - 1])}
      />
      <View className="flex-1 items-center gap-0.5">
        <AppText variant="label">
          {t('cameras.position', { number: index + 1, total: cameras.length })}
        </AppText>
        <UpdateTime observedAt={camera.capturedAt} wording="captured" />
      </View>
      <IconButton
        icon="chevron-forward"
        label={t('cameras.next')}
        {...getButtonProps(cameras[index + 1])}
      />
    </View>
  );
}

export function CameraScreen({ route, navigation }: ScreenProps<'Camera'>) {
  const { t } = useTranslation();
  const query = useCameras(route.params.terminalId);
  usePolling(query);
  const cameras = query.currentData ?? [];
  const camera = cameras.find(({ id }) => id === route.params.cameraId);

  return (
    <Screen
      title={camera?.name ?? t('cameras.title')}
      fetchedAt={query.fulfilledTimeStamp}
      footer={
        camera && (
          <CameraPager
            cameras={cameras}
            camera={camera}
            onSelect={(cameraId) => navigation.setParams({ cameraId })}
          />
        )
      }
    >
      <QueryState query={query} skeleton={<Spinner />}>
        {() =>
          camera?.imageUrl ? (
            <ZoomView key={camera.id}>
              <Snapshot camera={camera} contentFit="contain" className="flex-1" />
            </ZoomView>
          ) : (
            <EmptyState icon="videocam-off-outline" title={t('cameras.unavailable')} />
          )
        }
      </QueryState>
    </Screen>
  );
}
