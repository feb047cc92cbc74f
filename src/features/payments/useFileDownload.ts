import { useState } from 'react';
import type { DownloadLink } from '@/contract/downloads';
import { useDevice } from '@/src/device/DeviceContext';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { useToast } from '@/src/providers/ToastProvider';

/** Returns the props of a button that fetches a signed link and opens it in the phone's browser. */
export function useFileDownload(createLink: () => Promise<DownloadLink>) {
  const { openUrl } = useDevice();
  const { showErrorToast } = useToast();
  const isOffline = useIsOffline();
  const [isLoading, setIsLoading] = useState(false);

  async function openFile() {
    setIsLoading(true);
    try {
      await openUrl((await createLink()).url);
    } catch (error) {
      showErrorToast(error);
    }
    setIsLoading(false);
  }

  return { isLoading, isDisabled: isOffline, onPress: openFile };
}
