import { useState } from 'react';
import { useToast } from '@/src/providers/ToastProvider';
import { requestCode } from './requestCode';

/** `requestCode` for a button that submits no form. `sendCode` resolves to whether it succeeded. */
export function useSendCode() {
  const { showErrorToast } = useToast();
  const [isSending, setIsSending] = useState(false);

  async function sendCode(email: string): Promise<boolean> {
    setIsSending(true);
    try {
      await requestCode(email);
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    } finally {
      setIsSending(false);
    }
  }

  return { sendCode, isSending };
}
