import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Dialog, type DialogProps } from '@/src/components/common/overlays/Dialog';
import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import { i18n } from '@/src/i18n';

interface DialogText {
  title: string;
  message?: string;
  cancelLabel?: string;
}

interface Choice<Value> {
  value: Value;
  label: string;
  isDestructive?: boolean;
}

/** Each promise resolves after its dialog has left the screen, so the caller can navigate. */
interface DialogApi {
  showAlert: (options: DialogText) => Promise<void>;
  showConfirm: (
    options: DialogText & { confirmLabel: string; isDestructive?: boolean },
  ) => Promise<boolean>;
  /** Resolves to undefined when cancelled. */
  showChoice: <const Value>(
    options: DialogText & { choices: Choice<Value>[] },
  ) => Promise<Value | undefined>;
}

const DialogContext = createContext<DialogApi | null>(null);

export function useDialog(): DialogApi {
  return useRequiredContext(DialogContext, 'DialogProvider');
}

export function DialogProvider({ children }: { children: ReactNode }) {
  const [queue, setQueue] = useState<DialogProps[]>([]);
  const [dismissal, setDismissal] = useState<{ resolve: () => void }>();
  const [currentDialog] = queue;

  useEffect(() => dismissal?.resolve(), [dismissal]);

  const api = useMemo((): DialogApi => {
    const showChoice: DialogApi['showChoice'] = ({ title, message, cancelLabel, choices }) =>
      new Promise((resolve) => {
        function closeDialog(value?: (typeof choices)[number]['value']) {
          setQueue((dialogs) => dialogs.filter((queuedDialog) => queuedDialog !== dialog));
          setDismissal({ resolve: () => resolve(value) });
        }
        const dialog: DialogProps = {
          title,
          message,
          actions: choices.map(({ value, ...action }) => ({
            ...action,
            onPress: () => closeDialog(value),
          })),
          cancelAction: {
            label: cancelLabel ?? i18n.t('common.cancel'),
            onPress: () => closeDialog(),
          },
        };
        Keyboard.dismiss();
        setQueue((dialogs) => [...dialogs, dialog]);
      });

    return {
      showChoice,
      showAlert: (text) =>
        showChoice<void>({ cancelLabel: i18n.t('common.ok'), ...text, choices: [] }),
      async showConfirm({ confirmLabel, isDestructive, ...text }) {
        const choices = [{ value: true, label: confirmLabel, isDestructive }];
        return (await showChoice({ ...text, choices })) ?? false;
      },
    };
  }, []);

  return (
    <DialogContext value={api}>
      <View
        className="flex-1"
        collapsable={false}
        importantForAccessibility={currentDialog ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </View>
      {currentDialog && <Dialog {...currentDialog} />}
    </DialogContext>
  );
}
