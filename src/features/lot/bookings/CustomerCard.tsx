import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StaffBooking } from '@/contract/lot';
import { AppText, Button, Card } from '@/src/components/common';
import { useExternalApps } from '@/src/hooks/useExternalApps';
import { formatPhone } from '@/src/i18n/formatPhone';

/** A deleted account has no name, company or phone. */
export function CustomerCard({ user: { name, company, phone } }: Pick<StaffBooking, 'user'>) {
  const { t } = useTranslation();
  const { callPhone } = useExternalApps();

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="row">{name || t('common.deletedAccount')}</AppText>
          {company ? <AppText color="secondary">{company}</AppText> : null}
          {phone ? (
            <AppText selectable color="secondary">
              {formatPhone(phone)}
            </AppText>
          ) : null}
        </View>
        {phone ? (
          <Button
            variant="tinted"
            icon="call-outline"
            label={t('lot.booking.call')}
            onPress={() => callPhone(phone)}
          />
        ) : null}
      </View>
    </Card>
  );
}
