import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  formatAchAuthorization,
  type AchAuthorizationTerms,
} from '@/contract/rules/achAuthorization';
import { AppText } from '@/src/components/common';
import { usePort } from '@/src/hooks/usePort';
import { useSettings } from '@/src/hooks/useSettings';

export interface AchAuthorizationProps extends Omit<AchAuthorizationTerms, 'port'> {
  /** Adds the standing authorization of an account that is being saved. */
  isSaving: boolean;
}

export function AchAuthorization({ last4, debit, isSaving }: AchAuthorizationProps) {
  const { t } = useTranslation();
  const { language } = useSettings();
  const port = usePort();
  return (
    <View className="gap-1.5 rounded-control bg-muted p-3">
      <AppText variant="captionStrong">{t('payments.bank.authorization')}</AppText>
      {debit && (
        <AppText variant="caption" color="label">
          {formatAchAuthorization({ port, last4, debit }, language)}
        </AppText>
      )}
      {isSaving && (
        <AppText variant="caption" color="label">
          {formatAchAuthorization({ port, last4 }, language)}
        </AppText>
      )}
    </View>
  );
}
