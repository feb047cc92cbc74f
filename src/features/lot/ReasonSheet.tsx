import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { reasonInputSchema } from '@/contract/lot';
import { REASON_LENGTH } from '@/contract/primitives';
import { FormTextField, Sheet, SubmitButton } from '@/src/components/common';
import { useZodForm } from '@/src/hooks/useZodForm';

interface ReasonSheetProps {
  title: string;
  submitLabel: string;
  isOpen: boolean;
  onClose: () => void;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit: (body: { reason: string }) => Promise<void>;
  /** Describes what the reason is for. */
  children: ReactNode;
}

/** Asks for the reason that the customer will read. Closing the sheet keeps what was typed. */
export function ReasonSheet({ submitLabel, onSubmit, children, ...sheetProps }: ReasonSheetProps) {
  const { t } = useTranslation();
  const form = useZodForm(reasonInputSchema, {
    defaultValues: { reason: '' },
    async onSubmit(body) {
      await onSubmit(body);
      sheetProps.onClose();
    },
  });
  const { length } = useWatch({ control: form.control, name: 'reason' }).trim();

  return (
    <Sheet {...sheetProps}>
      {children}
      <FormTextField
        multiline
        control={form.control}
        name="reason"
        label={t('lot.reason')}
        hint={t('lot.reasonHint', { length, maxLength: REASON_LENGTH.max })}
      />
      <SubmitButton form={form} variant="danger" label={submitLabel} />
    </Sheet>
  );
}
