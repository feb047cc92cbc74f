import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/src/device/DeviceContext';
import type { Coordinate } from '@/src/device/types';
import { usePort } from '@/src/hooks/usePort';
import { useToast } from '@/src/providers/ToastProvider';

/** About 10 km. From farther away, a map centered on the user would show none of the port. */
const NEARBY_DEGREES = 0.1;

/** `center` is the user's location, or undefined for the port. */
export function useMapCenter() {
  const { t } = useTranslation();
  const device = useDevice();
  const { lat, lon } = usePort();
  const { showToast } = useToast();
  const [view, setView] = useState<{ center?: Coordinate; recenterKey: number }>({
    recenterKey: 0,
  });

  useEffect(() => {
    void device.getLocation({ shouldPrompt: false }).then((location) => {
      if (!location || Math.hypot(location.lat - lat, location.lon - lon) > NEARBY_DEGREES) return;
      // A slow position fix must not undo a choice that the user has made since.
      setView((current) =>
        current.recenterKey === 0 ? { ...current, center: location } : current,
      );
    });
  }, [device, lat, lon]);

  function centerOn(center: Coordinate | undefined) {
    setView(({ recenterKey }) => ({ center, recenterKey: recenterKey + 1 }));
  }

  async function centerOnLocation() {
    const location = await device.getLocation({ shouldPrompt: true });
    if (!location) showToast(t('traffic.noLocation'), 'info');
    centerOn(location ?? undefined);
  }

  return { ...view, centerOnLocation, centerOnPort: () => centerOn(undefined) };
}
