import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { dateSchema } from '@/contract/primitives';
import {
  addCalendarDays,
  getPortHourStart,
  HOUR_MS,
  toInstant,
  toPortDate,
  toPortTime,
} from '@/contract/rules/portTime';
import {
  MAX_NOTICE_DAYS,
  MAX_NOTICE_LENGTH,
  noticeContentSchema,
  TERMINAL_STATUSES,
  type Terminal,
} from '@/contract/terminals';
import {
  useClearTerminalNoticeMutation,
  useGetEditableTerminalQuery,
  usePostTerminalNoticeMutation,
} from '@/src/api/terminals';
import {
  Button,
  ChoiceChips,
  ControlRow,
  FormDateField,
  FormScroll,
  FormTextField,
  FormTimeField,
  PortTimeNote,
  QueryScreen,
  Screen,
  SubmitButton,
} from '@/src/components/common';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { usePort } from '@/src/hooks/usePort';
import { useServerNow } from '@/src/hooks/useServerNow';
import { useZodForm } from '@/src/hooks/useZodForm';
import type { ScreenProps } from '@/src/navigation/routes';
import { useToast } from '@/src/providers/ToastProvider';
import { TerminalHeading } from '../TerminalHeading';

const DEFAULT_DURATION_MS = 4 * HOUR_MS;

const noticeFormSchema = noticeContentSchema.safeExtend({
  expiryDate: dateSchema,
  expiryTime: z.string().min(1),
});

function toFormValues({ notice }: Terminal, now: Date, timeZone: string) {
  const defaultExpiryMs = getPortHourStart(now, timeZone).getTime() + DEFAULT_DURATION_MS;
  const expiresAt = new Date(notice?.expiresAt ?? defaultExpiryMs);
  return {
    text: notice?.text ?? '',
    textEs: notice?.textEs ?? '',
    status: notice?.status ?? null,
    expiryDate: toPortDate(expiresAt, timeZone),
    expiryTime: toPortTime(expiresAt, timeZone),
  };
}

function NoticeEditor({ terminal }: { terminal: Terminal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast, showErrorToast } = useToast();
  const { timeZone } = usePort();
  const now = useServerNow();
  const isOffline = useIsOffline();
  const [postNotice] = usePostTerminalNoticeMutation();
  const [clearNotice, { isLoading: isClearing }] = useClearTerminalNoticeMutation();
  const params = { id: terminal.id };
  const today = toPortDate(now, timeZone);

  const form = useZodForm(noticeFormSchema, {
    defaultValues: toFormValues(terminal, now, timeZone),
    serverFields: { expiresAt: 'expiryTime' },
    async onSubmit({ expiryDate, expiryTime, ...content }) {
      const expiresAt = toInstant(expiryDate, expiryTime, timeZone).toISOString();
      await postNotice({ params, body: { ...content, expiresAt } }).unwrap();
      leaveWithToast(t('staffTerminals.notice.posted'));
    },
  });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  const { control } = form;
  const { field: statusField } = useController({ control, name: 'status' });

  function leaveWithToast(message: string): void {
    showToast(message);
    allowLeave();
    navigation.goBack();
  }

  async function handleClear() {
    const { error } = await clearNotice({ params });
    if (error) showErrorToast(error);
    else leaveWithToast(t('staffTerminals.notice.cleared'));
  }

  return (
    <Screen
      title={t('staffTerminals.notice.title')}
      footer={
        <SubmitButton form={form} label={t('staffTerminals.notice.post')} isDisabled={isClearing} />
      }
    >
      <FormScroll>
        <TerminalHeading terminal={terminal} />
        {(['text', 'textEs'] as const).map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            multiline
            maxLength={MAX_NOTICE_LENGTH}
            label={t(`staffTerminals.notice.${name}`)}
          />
        ))}
        <ChoiceChips
          label={t('staffTerminals.notice.status')}
          options={[
            { value: 'automatic' as const, label: t('staffTerminals.notice.automatic') },
            ...TERMINAL_STATUSES.map((value) => ({ value, label: t(`terminals.status.${value}`) })),
          ]}
          value={statusField.value ?? 'automatic'}
          onChange={(status) => statusField.onChange(status === 'automatic' ? null : status)}
        />
        <ControlRow>
          <FormDateField
            control={control}
            name="expiryDate"
            label={t('staffTerminals.notice.expiryDate')}
            minDate={today}
            maxDate={addCalendarDays(today, MAX_NOTICE_DAYS)}
          />
          <FormTimeField
            control={control}
            name="expiryTime"
            label={t('staffTerminals.notice.expiryTime')}
          />
        </ControlRow>
        <PortTimeNote />
        {terminal.notice && (
          <Button
            variant="danger"
            label={t('staffTerminals.notice.clear')}
            isDisabled={isOffline || form.formState.isSubmitting}
            isLoading={isClearing}
            onPress={handleClear}
          />
        )}
      </FormScroll>
    </Screen>
  );
}

export function TerminalNoticeScreen({ route }: ScreenProps<'TerminalNotice'>) {
  const { t } = useTranslation();
  const query = useGetEditableTerminalQuery({ params: { id: route.params.terminalId } });
  return (
    <QueryScreen query={query} title={t('staffTerminals.notice.title')}>
      {(terminal) => <NoticeEditor terminal={terminal} />}
    </QueryScreen>
  );
}
