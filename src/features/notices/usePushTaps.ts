import { useEffect, useEffectEvent } from 'react';
import { pushDataSchema } from '@/contract/notices';
import { useDevice } from '@/src/device/DeviceContext';
import { useSession } from '@/src/hooks/useSession';
import { useOpenNotice } from './useOpenNotice';

/** Opens the screen of each tapped notification, including the one that launched the app. */
export function usePushTaps(): void {
  const { push } = useDevice();
  const { user } = useSession();
  const openNotice = useOpenNotice();

  const handleTap = useEffectEvent((untypedData: unknown) => {
    const { data } = pushDataSchema.safeParse(untypedData);
    if (data && (!user || user.id === data.userId)) openNotice(data.noticeId, data.target);
  });

  useEffect(() => push.addTapListener((data) => handleTap(data)), [push]);
}
