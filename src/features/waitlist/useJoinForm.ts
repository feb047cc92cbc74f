import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { idSchema, plateSchema } from '@/contract/primitives';
import { toApiError } from '@/src/api/errors';
import { useJoinWaitlistMutation } from '@/src/api/waitlist';
import { usePushPermission } from '@/src/features/notices';
import { useDefaultPlate } from '@/src/hooks/useDefaultPlate';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { useZodForm } from '@/src/hooks/useZodForm';
import type { ScreenProps } from '@/src/navigation/routes';
import { useDialog } from '@/src/providers/DialogProvider';
import { useToast } from '@/src/providers/ToastProvider';

const joinFormSchema = z.discriminatedUnion('shouldAutoBook', [
  z.object({
    shouldAutoBook: z.literal(false),
    plate: z.string(),
    methodId: z.string(),
    maxTotalCents: z.string(),
  }),
  z.object({
    shouldAutoBook: z.literal(true),
    plate: plateSchema,
    methodId: idSchema,
    maxTotalCents: z.string().min(1).transform(Number),
  }),
]);

export type JoinForm = ReturnType<typeof useJoinForm>;

export function useJoinForm({ route, navigation }: ScreenProps<'JoinWaitlist'>) {
  const { t } = useTranslation();
  const { showConfirm } = useDialog();
  const { showToast } = useToast();
  const { requestPermission } = usePushPermission();
  const [joinWaitlist] = useJoinWaitlistMutation();
  const defaultPlate = useDefaultPlate();
  const { plate = defaultPlate, ...criteria } = route.params;

  const form = useZodForm(joinFormSchema, {
    defaultValues: { shouldAutoBook: false, plate, methodId: '', maxTotalCents: '' },
    serverFields: { 'autoBook.plate': 'plate', 'autoBook.methodId': 'methodId' },
    onSubmit: submitEntry,
  });
  const { allowLeave } = useDiscardGuard(Boolean(form.formState.dirtyFields.plate));

  async function offerCheckout(zoneId: string): Promise<void> {
    const shouldBook = await showConfirm({
      title: t('waitlist.join.spaceOpened'),
      message: t('errors.space_available'),
      confirmLabel: t('waitlist.join.bookNow'),
    });
    if (!shouldBook) return;
    allowLeave();
    navigation.replace('Checkout', { ...route.params, zoneId });
  }

  async function submitEntry(values: z.output<typeof joinFormSchema>): Promise<void> {
    const autoBook = values.shouldAutoBook
      ? { plate: values.plate, methodId: values.methodId, maxTotalCents: values.maxTotalCents }
      : null;
    try {
      await joinWaitlist({ body: { ...criteria, autoBook } }).unwrap();
    } catch (error) {
      const { code, details } = toApiError(error);
      if (code !== 'space_available') throw error;
      void offerCheckout(idSchema.parse(details?.zoneId));
      return;
    }
    void requestPermission();
    showToast(t('waitlist.join.joined'));
    allowLeave();
    navigation.replace('Waitlist');
  }

  return form;
}
