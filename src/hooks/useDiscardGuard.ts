import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '@/src/providers/DialogProvider';

/** Asks before leaving the screen while `isDirty`. Call `allowLeave` before leaving after a save. */
export function useDiscardGuard(isDirty: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showConfirm } = useDialog();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isLeaveAllowedRef.current) {
      navigation.dispatch(action);
      return;
    }
    void showConfirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });

  const allowLeave = useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);

  return { allowLeave };
}
