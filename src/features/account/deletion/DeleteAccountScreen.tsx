import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { accountEndpoints, listDeletionBlockers } from '@/contract/account';
import { useGetDeletionBlockersQuery } from '@/src/api/account';
import { callEndpoint } from '@/src/api/client';
import {
  AppText,
  Button,
  QueryState,
  Screen,
  ScreenScroll,
  Section,
  Spinner,
} from '@/src/components/common';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { useSession } from '@/src/hooks/useSession';
import type { ScreenProps } from '@/src/navigation/routes';
import { useDialog } from '@/src/providers/DialogProvider';
import { useToast } from '@/src/providers/ToastProvider';
import { BlockerList } from './BlockerList';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const { showConfirm } = useDialog();
  const { showToast, showErrorToast } = useToast();
  const { endSession } = useSession();
  const isOffline = useIsOffline();
  const query = useGetDeletionBlockersQuery();
  const [isDeleting, setIsDeleting] = useState(false);
  const canDelete = query.currentData && listDeletionBlockers(query.currentData).length === 0;

  async function confirmDeletion() {
    const isConfirmed = await showConfirm({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage'),
      confirmLabel: t('account.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    try {
      await callEndpoint(accountEndpoints.deleteAccount, {});
    } catch (error) {
      showErrorToast(error);
      setIsDeleting(false);
      void query.refetch();
      return;
    }
    navigation.popTo('Tabs', { screen: 'Account' });
    showToast(t('account.deletion.done'));
    await endSession();
  }

  return (
    <Screen
      title={t('account.deletion.title')}
      footer={
        <Button
          variant="danger"
          label={t('account.deletion.submit')}
          isDisabled={!canDelete || isOffline}
          isLoading={isDeleting}
          onPress={confirmDeletion}
        />
      }
    >
      <ScreenScroll onRefresh={query.refetch}>
        <QueryState query={query} skeleton={<Spinner />}>
          {(blockers) => <BlockerList blockers={blockers} />}
        </QueryState>
        <Section title={t('account.deletion.erasedTitle')}>
          <AppText color="label">{t('account.deletion.erased')}</AppText>
        </Section>
        <Section title={t('account.deletion.keptTitle')}>
          <AppText color="label">{t('account.deletion.kept')}</AppText>
        </Section>
      </ScreenScroll>
    </Screen>
  );
}
