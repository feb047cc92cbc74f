import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/common';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { useDialog } from '@/src/providers/DialogProvider';
import { useToast } from '@/src/providers/ToastProvider';

interface RemoveButtonProps {
  /** The plate or the driver's name. */
  name: string;
  /** Runs after confirmation. A rejection is shown as a toast. */
  onRemove: () => Promise<unknown>;
}

export function RemoveButton({ name, onRemove }: RemoveButtonProps) {
  const { t } = useTranslation();
  const { showConfirm } = useDialog();
  const { showToast, showErrorToast } = useToast();
  const isOffline = useIsOffline();
  const [isRemoving, setIsRemoving] = useState(false);

  async function confirmRemoval() {
    const isConfirmed = await showConfirm({
      title: t('fleet.remove.title', { name }),
      message: t('fleet.remove.message'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsRemoving(true);
    await onRemove().then(() => showToast(t('fleet.remove.done', { name })), showErrorToast);
    setIsRemoving(false);
  }

  return (
    <Button
      variant="danger"
      label={t('fleet.remove.action')}
      isDisabled={isOffline}
      isLoading={isRemoving}
      onPress={confirmRemoval}
    />
  );
}
