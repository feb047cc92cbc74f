import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { z } from 'zod';
import { mapIssueToFieldError } from '@/contract/errors';
import { toApiError, type ApiError } from '@/src/api/errors';

interface ZodFormOptions<Input extends FieldValues, Output> {
  /** Give every field a value: a server error is shown only beside a field that has one. */
  defaultValues: DefaultValues<Input>;
  /** Receives the parsed values. Whatever it throws is shown on the form. */
  onSubmit: (values: Output) => unknown;
  /** The form field for each server field path that is named differently. */
  serverFields?: Record<string, FieldPath<Input>>;
}

/** React Hook Form, validated by `schema`. Error messages are contract field error codes. */
export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  { defaultValues, onSubmit, serverFields = {} }: ZodFormOptions<NoInfer<Input>, NoInfer<Output>>,
) {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: mapIssueToFieldError }),
    defaultValues,
  });
  /** The last failure, unless it is shown in full beside the fields. */
  const [submitError, setSubmitError] = useState<ApiError>();
  const isSubmittingRef = useRef(false);

  function showServerError(error: ApiError) {
    const fieldErrors = Object.entries(error.fields ?? {}).map(([path, code]) => ({
      name: serverFields[path] ?? (path as FieldPath<Input>),
      code,
    }));
    const shownErrors = fieldErrors.filter(({ name }) => get(form.getValues(), name) !== undefined);
    shownErrors.forEach(({ name, code }, index) => {
      form.setError(name, { type: 'server', message: code }, { shouldFocus: index === 0 });
    });
    if (shownErrors.length === 0 || shownErrors.length < fieldErrors.length) setSubmitError(error);
  }

  async function submit(): Promise<void> {
    // A second tap can arrive before `formState.isSubmitting` disables the button.
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setSubmitError(undefined);
    try {
      await form.handleSubmit((values) => onSubmit(values))();
    } catch (error) {
      showServerError(toApiError(error));
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return { ...form, submit, submitError };
}
