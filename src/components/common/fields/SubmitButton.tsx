import { View } from 'react-native';
import type { ApiError } from '@/src/api/errors';
import { useErrorMessage } from '@/src/hooks/useErrorMessage';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { Banner } from '../content/Banner';
import { Button, type ButtonProps } from '../controls/Button';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'variant' | 'isDisabled'> {
  /** The result of `useZodForm`. */
  form: {
    submit: () => Promise<void>;
    submitError: ApiError | undefined;
    formState: { isSubmitting: boolean };
  };
}

/** Submits `form`, and shows a failure that belongs to no field. It is disabled while offline. */
export function SubmitButton({ form, isDisabled = false, ...buttonProps }: SubmitButtonProps) {
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  return (
    <View className="gap-2">
      {form.submitError && <Banner tone="danger" message={getErrorMessage(form.submitError)} />}
      <Button
        {...buttonProps}
        isDisabled={isDisabled || isOffline}
        isLoading={form.formState.isSubmitting}
        onPress={form.submit}
      />
    </View>
  );
}
