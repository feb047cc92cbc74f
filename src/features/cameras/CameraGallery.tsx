import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Camera } from '@/contract/cameras';
import { AppText, Section, UpdateTime } from '@/src/components/common';
import { Snapshot } from './Snapshot';

export function CameraGallery({ cameras, terminalId }: { cameras: Camera[]; terminalId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (cameras.length === 0) return null;

  // With an odd count, the first tile takes a whole row so that the grid has no empty cell.
  const wideTileCount = cameras.length % 2;
  return (
    <Section title={t('cameras.title')}>
      <View className="-m-1.5 flex-row flex-wrap">
        {cameras.map((camera, index) => (
          <Pressable
            key={camera.id}
            role="button"
            className={`p-1.5 active:opacity-70 ${index < wideTileCount ? 'w-full' : 'w-1/2'}`}
            onPress={() => navigation.navigate('Camera', { cameraId: camera.id, terminalId })}
          >
            <Snapshot camera={camera} isThumbnail />
            <AppText variant="label" className="pt-1.5">
              {camera.name}
            </AppText>
            <UpdateTime observedAt={camera.capturedAt} wording="captured" />
          </Pressable>
        ))}
      </View>
    </Section>
  );
}
