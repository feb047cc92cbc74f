import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useTranslation } from 'react-i18next';
import type { TerminalDetail } from '@/contract/terminals';
import {
  useCreateTerminalMutation,
  useGetEditableTerminalQuery,
  useUpdateTerminalMutation,
} from '@/src/api/terminals';
import {
  AppText,
  ControlRow,
  FormScroll,
  FormTextField,
  PortTimeNote,
  QueryScreen,
  Screen,
  Section,
  SubmitButton,
} from '@/src/components/common';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { useZodForm } from '@/src/hooks/useZodForm';
import type { ScreenProps } from '@/src/navigation/routes';
import { useToast } from '@/src/providers/ToastProvider';
import { PositionField } from './PositionField';
import { ShiftFields } from './ShiftFields';
import { terminalFormSchema, toFormValues } from './terminalForm';

function TerminalEditor({ title, terminal }: { title: string; terminal?: TerminalDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const [createTerminal] = useCreateTerminalMutation();
  const [updateTerminal] = useUpdateTerminalMutation();
  const form = useZodForm(terminalFormSchema, {
    defaultValues: toFormValues(terminal),
    async onSubmit(body) {
      const request = terminal
        ? updateTerminal({ params: { id: terminal.id }, body })
        : createTerminal({ body });
      await request.unwrap();
      showToast(t('staffTerminals.editor.saved'));
      allowLeave();
      navigation.goBack();
    },
  });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  const { control } = form;

  return (
    <Screen title={title} footer={<SubmitButton form={form} label={t('common.save')} />}>
      <FormScroll>
        <FormTextField
          control={control}
          name="name"
          kind="name"
          label={t('staffTerminals.editor.name')}
        />
        <FormTextField
          control={control}
          name="code"
          autoCapitalize="characters"
          autoCorrect={false}
          label={t('staffTerminals.editor.code')}
          hint={t('staffTerminals.editor.codeHint')}
        />
        <Section title={t('staffTerminals.editor.thresholds')}>
          <AppText variant="caption" color="secondary" className="-mt-2">
            {t('staffTerminals.editor.thresholdsHint')}
          </AppText>
          <ControlRow>
            <FormTextField
              control={control}
              name="busyAboveMin"
              kind="integer"
              label={t('staffTerminals.editor.busyAbove')}
            />
            <FormTextField
              control={control}
              name="severeAboveMin"
              kind="integer"
              label={t('staffTerminals.editor.severeAbove')}
            />
          </ControlRow>
        </Section>
        <ShiftFields control={control} />
        <PortTimeNote />
        <PositionField control={control} />
      </FormScroll>
    </Screen>
  );
}

export function TerminalEditorScreen({ route }: ScreenProps<'TerminalEditor'>) {
  const { t } = useTranslation();
  const terminalId = route.params?.terminalId;
  const query = useGetEditableTerminalQuery(
    terminalId ? { params: { id: terminalId } } : skipToken,
  );
  if (!terminalId) return <TerminalEditor title={t('staffTerminals.editor.newTitle')} />;

  const title = t('staffTerminals.editor.editTitle');
  return (
    <QueryScreen query={query} title={title}>
      {(terminal) => <TerminalEditor title={title} terminal={terminal} />}
    </QueryScreen>
  );
}
