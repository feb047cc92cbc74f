import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isConnectionError, toApiError } from '@/src/api/errors';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';
import { AppText } from '../content/AppText';
import { Icon, type IconName } from '../content/Icon';
import { Button, type ButtonProps } from '../controls/Button';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  description?: string;
  /** The next step. */
  action?: ButtonProps;
  testID?: string;
}

export function EmptyState({ icon, title, description, action, testID }: EmptyStateProps) {
  return (
    <View testID={testID} className="grow items-center justify-center gap-2 px-6 py-8">
      <Icon name={icon} size={64} color="hint" />
      <AppText variant="row" color="label" className="mt-1 text-center">
        {title}
      </AppText>
      {description ? (
        <AppText color="secondary" className="text-center">
          {description}
        </AppText>
      ) : null}
      {action && <Button className="mt-3 min-w-44 max-w-full" {...action} />}
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry?: () => unknown;
  isRetrying?: boolean;
}

export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      testID="error-state"
      icon={isConnectionError(toApiError(error)) ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={getErrorMessage(error)}
      action={
        onRetry && {
          label: t('common.retry'),
          variant: 'tinted',
          isLoading: isRetrying,
          onPress: onRetry,
        }
      }
    />
  );
}
