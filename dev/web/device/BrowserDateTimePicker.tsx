import { useState } from 'react';
import { dateSchema } from '@/contract/primitives';
import { PICKER_STEP_MINUTES } from '@/src/device/constants';
import type { DateTimePickerProps } from '@/src/device/types';
import { useTheme } from '@/src/providers/ThemeProvider';

/** A transparent HTML input over the app's own field, so the field looks as it does on a phone. */
export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, label, value, minDate, maxDate, onChange, children } = props;
  const { scheme } = useTheme();
  // Typing passes through values that the app rounds or refuses, such as the year 0002.
  const [draft, setDraft] = useState<string>();

  function handleChange(text: string) {
    setDraft(text);
    const isComplete = mode === 'date' ? dateSchema.safeParse(text).success : text !== '';
    if (isComplete) onChange(text);
  }

  return (
    <div className="date-time-picker">
      <div aria-hidden>{children}</div>
      <input
        type={mode}
        aria-label={label}
        value={draft ?? value}
        min={minDate}
        max={maxDate}
        step={mode === 'time' ? PICKER_STEP_MINUTES * 60 : undefined}
        style={{ colorScheme: scheme }}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ currentTarget }) => handleChange(currentTarget.value)}
        onBlur={() => setDraft(undefined)}
      />
    </div>
  );
}
