import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PaymentMethod } from '@/contract/paymentMethods';
import { useSetDefaultPaymentMethodMutation } from '@/src/api/paymentMethods';
import { AppText, Badge, Button, Card, Icon, IconButton } from '@/src/components/common';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { useToast } from '@/src/providers/ToastProvider';
import { formatMethodName, METHOD_ICONS } from '../methodDisplay';
import { useMethodRemoval } from './useMethodRemoval';

function MakeDefaultButton({ method }: { method: PaymentMethod }) {
  const { t } = useTranslation();
  const { showToast, showErrorToast } = useToast();
  const isOffline = useIsOffline();
  const [setDefault, { isLoading }] = useSetDefaultPaymentMethodMutation();
  const name = formatMethodName(method);
  const label = t('payments.methods.makeDefault');

  async function makeDefault() {
    const { error } = await setDefault({ params: { id: method.id } });
    if (error) showErrorToast(error);
    else showToast(t('payments.methods.defaultChanged', { name }));
  }

  return (
    <Button
      variant="tinted"
      label={label}
      accessibilityLabel={`${label}: ${name}`}
      isDisabled={isOffline}
      isLoading={isLoading}
      className="pt-1"
      onPress={makeDefault}
    />
  );
}

export function MethodCard({ method }: { method: PaymentMethod }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { removeMethod, isRemoving } = useMethodRemoval(method);
  const name = formatMethodName(method);
  return (
    <Card isHighlighted={method.isDefault}>
      <View className="-mr-2 flex-row items-center gap-3">
        <View className="h-11 w-11 items-center justify-center rounded-control bg-primary-tint">
          <Icon name={METHOD_ICONS[method.type]} size={24} color="primary" />
        </View>
        <View className="flex-1 gap-1">
          <AppText variant="row">
            {method.label} ••••&nbsp;{method.last4}
          </AppText>
          {method.isDefault ? (
            <Badge label={t('payments.methods.default')} icon="checkmark" tone="info" />
          ) : (
            <AppText variant="caption" color="secondary">
              {t(`payments.methods.${method.type}`)}
            </AppText>
          )}
        </View>
        <IconButton
          icon="trash-outline"
          label={`${t('common.remove')}: ${name}`}
          color="secondary"
          isDisabled={isOffline || isRemoving}
          onPress={removeMethod}
        />
      </View>
      {!method.isDefault && <MakeDefaultButton method={method} />}
    </Card>
  );
}
