/** The props of a field whose return key calls `focusNextField` and keeps the keyboard open. */
export function getNextFieldProps(focusNextField: () => void) {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
  } as const;
}
