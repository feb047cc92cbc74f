import { useState } from 'react';
import { MAX_PAYMENT_METHODS } from '@/contract/paymentMethods';
import { useListPaymentMethodsQuery } from '@/src/api/paymentMethods';
import type { PaymentTerms } from '../attempts/purchases';
import { useNewMethodForms, type NewMethodType } from './useNewMethodForms';

interface PaymentSelectionOptions {
  /** The quoted total. Undefined while there is no quote; zero needs no method. */
  totalCents: number | undefined;
  /** Whether the money is collected only when staff approve. */
  isRequest?: boolean;
}

export type PaymentSelection = ReturnType<typeof usePaymentSelection>;

/** The state of a `PaymentMethodPicker`. */
export function usePaymentSelection({ totalCents, isRequest = false }: PaymentSelectionOptions) {
  const methodsQuery = useListPaymentMethodsQuery();
  const forms = useNewMethodForms();
  /** A `NewMethodType`, or the id of a saved method. */
  const [choice, setChoice] = useState<string>();
  const [shouldSave, setShouldSave] = useState(false);

  const methods = methodsQuery.currentData?.items ?? [];
  // A list that arrives late must not replace a card that is being typed.
  const usesDefault = choice === undefined && !forms.isDirty;
  const savedMethod = methods.find(({ id, isDefault }) =>
    usesDefault ? isDefault : id === choice,
  );
  const newMethodType: NewMethodType = choice === 'bank' ? 'bank' : 'card';
  const isLoading = !methodsQuery.currentData && !methodsQuery.error;

  /** Resolves with undefined when there is no quote or the new method is invalid. */
  async function readTerms(): Promise<PaymentTerms | undefined> {
    if (totalCents === undefined) return undefined;
    if (totalCents === 0) return { quotedTotalCents: 0, payment: undefined };
    if (savedMethod) return { quotedTotalCents: totalCents, payment: { methodId: savedMethod.id } };
    const input = await forms.readInput(newMethodType);
    return input && { quotedTotalCents: totalCents, payment: { ...input, save: shouldSave } };
  }

  function resetSelection(): void {
    forms.cardForm.reset();
    forms.bankForm.reset();
    setChoice(undefined);
    setShouldSave(false);
  }

  return {
    totalCents,
    isRequest,
    methodsQuery,
    methods,
    savedMethod,
    newMethodType: savedMethod ? undefined : newMethodType,
    forms,
    canSave: methods.length < MAX_PAYMENT_METHODS,
    shouldSave,
    isLoading,
    isReady: totalCents === 0 || (totalCents !== undefined && !isLoading),
    /** For `useDiscardGuard`. */
    isDirty: forms.isDirty,
    setChoice,
    setShouldSave,
    readTerms,
    resetSelection,
  };
}
