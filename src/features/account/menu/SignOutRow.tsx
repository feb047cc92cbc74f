import { useTranslation } from 'react-i18next';
import { authEndpoints } from '@/contract/auth';
import { callEndpoint } from '@/src/api/client';
import { MenuRow } from '@/src/components/common';
import { useSession } from '@/src/hooks/useSession';
import { useDialog } from '@/src/providers/DialogProvider';

export function SignOutRow() {
  const { t } = useTranslation();
  const { showConfirm } = useDialog();
  const { endSession } = useSession();

  async function confirmSignOut() {
    const isConfirmed = await showConfirm({
      title: t('account.signOut.title'),
      message: t('account.signOut.message'),
      confirmLabel: t('account.signOut.label'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The phone does not wait for the server, so that signing out works without a signal.
    await Promise.allSettled([callEndpoint(authEndpoints.signOut, {}), endSession()]);
  }

  return (
    <MenuRow
      isDestructive
      icon="log-out-outline"
      label={t('account.signOut.label')}
      onPress={confirmSignOut}
    />
  );
}
