import { useTranslation } from 'react-i18next';
import type { Zone } from '@/contract/zones';
import { toApiError } from '@/src/api/errors';
import { useUpdateZoneMutation } from '@/src/api/zones';
import { Button } from '@/src/components/common';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { useDialog } from '@/src/providers/DialogProvider';
import { useToast } from '@/src/providers/ToastProvider';
import { StrandedSheet } from './StrandedSheet';

/** Retires an open zone, or reopens a retired one. */
export function RetirementButton({ zone: { id, name, retiredAt } }: { zone: Zone }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { showConfirm } = useDialog();
  const { showToast, showErrorToast } = useToast();
  const [updateZone, update] = useUpdateZoneMutation();
  const shouldRetire = retiredAt === null;
  const kind = shouldRetire ? 'retire' : 'reopen';

  async function confirmChange() {
    const isConfirmed = await showConfirm({
      title: t(`staffZones.${kind}.title`, { name }),
      message: t(`staffZones.${kind}.message`),
      confirmLabel: t(`staffZones.${kind}.confirm`),
      isDestructive: shouldRetire,
    });
    if (!isConfirmed) return;
    const { error } = await updateZone({ params: { id }, body: { retired: shouldRetire } });
    if (!error) showToast(t(`staffZones.${kind}.done`));
    else if (toApiError(error).code !== 'bookings_stranded') showErrorToast(error);
  }

  return (
    <>
      <Button
        variant={shouldRetire ? 'danger' : 'tinted'}
        label={t(`staffZones.${kind}.action`)}
        isDisabled={isOffline}
        isLoading={update.isLoading}
        onPress={confirmChange}
      />
      <StrandedSheet error={update.error && toApiError(update.error)} />
    </>
  );
}
