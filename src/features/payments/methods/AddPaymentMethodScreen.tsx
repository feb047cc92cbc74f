import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { paymentMethodEndpoints } from '@/contract/paymentMethods';
import { invalidateTags } from '@/src/api/baseApi';
import { callEndpoint, PAYMENT_TIMEOUT_MS } from '@/src/api/client';
import { toApiError, type ApiError } from '@/src/api/errors';
import { Banner, Button, FormScroll, Screen, SegmentedControl } from '@/src/components/common';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import type { ScreenProps } from '@/src/navigation/routes';
import { useToast } from '@/src/providers/ToastProvider';
import { useAppDispatch } from '@/src/store/hooks';
import { getRefusalMessage } from '../attempts/usePaymentErrorText';
import { formatMethodName } from '../methodDisplay';
import { BankConsent, BankFields } from '../picker/BankFields';
import { CardFields } from '../picker/CardFields';
import { useNewMethodForms, type NewMethodType } from '../picker/useNewMethodForms';

export function AddPaymentMethodScreen({ navigation }: ScreenProps<'AddPaymentMethod'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const forms = useNewMethodForms();
  const { allowLeave } = useDiscardGuard(forms.isDirty);
  const [type, setType] = useState<NewMethodType>('card');
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<ApiError>();
  const footerError = saveError ?? (type === 'bank' ? forms.consentError : undefined);

  async function saveMethod() {
    setSaveError(undefined);
    const body = await forms.readInput(type);
    if (!body) return;
    setIsSaving(true);
    try {
      const method = await callEndpoint(
        paymentMethodEndpoints.addPaymentMethod,
        { body },
        { timeoutMs: PAYMENT_TIMEOUT_MS },
      );
      showToast(t('payments.methods.saved', { name: formatMethodName(method) }));
      allowLeave();
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      const apiError = toApiError(error);
      if (!forms.showFieldErrors(apiError)) setSaveError(apiError);
    }
    // After a lost reply, the method may have been saved all the same.
    dispatch(invalidateTags(['PaymentMethods']));
    setIsSaving(false);
  }

  return (
    <Screen
      title={t('payments.methods.add')}
      footer={
        <>
          {footerError && (
            <Banner
              tone="danger"
              message={getRefusalMessage(t, footerError) ?? getErrorMessage(footerError)}
            />
          )}
          <Button
            label={t('common.save')}
            isDisabled={isOffline}
            isLoading={isSaving}
            onPress={saveMethod}
          />
        </>
      }
    >
      <FormScroll>
        <SegmentedControl
          label={t('payments.methods.type')}
          options={[
            { value: 'card', label: t('payments.methods.card') },
            { value: 'bank', label: t('payments.methods.ach') },
          ]}
          value={type}
          onChange={setType}
        />
        {type === 'card' ? (
          <CardFields form={forms.cardForm} />
        ) : (
          <>
            <BankFields form={forms.bankForm} />
            <BankConsent form={forms.bankForm} isSaving />
          </>
        )}
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          message={t('payments.methods.storageNote')}
        />
      </FormScroll>
    </Screen>
  );
}
