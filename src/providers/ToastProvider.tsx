import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast, type ToastProps } from '@/src/components/common/overlays/Toast';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';
import { useRequiredContext } from '@/src/hooks/useRequiredContext';

const DURATION_MS = { success: 2500, info: 4000, danger: 5000 };

interface ToastApi {
  /** Replaces the current toast. `tone` defaults to `success`. */
  showToast: (message: string, tone?: ToastProps['tone']) => void;
  /** Shows the translation of a request failure. */
  showErrorToast: (error: unknown) => void;
}

const ToastContext = createContext<ToastApi | null>(null);

export function useToast(): ToastApi {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const getErrorMessage = useErrorMessage();
  const [toast, setToast] = useState<ToastProps>();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  const api = useMemo(
    (): ToastApi => ({
      showToast: (message, tone = 'success') => setToast({ message, tone }),
      showErrorToast: (error) => setToast({ message: getErrorMessage(error), tone: 'danger' }),
    }),
    [getErrorMessage],
  );

  return (
    <ToastContext value={api}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}
