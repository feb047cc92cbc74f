import { QUARTER_HOUR_MS, toPortDate, toPortTime } from '@/contract/rules/portTime';
import { PICKER_STEP_MINUTES } from '@/src/device/constants';
import { useDevice } from '@/src/device/DeviceContext';
import { useFormat } from '@/src/hooks/useFormat';
import { usePort } from '@/src/hooks/usePort';
import { useServerNow } from '@/src/hooks/useServerNow';
import { Field, PickerBox, type FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  /** A port date, `YYYY-MM-DD`, or empty. */
  value: string;
  onChange: (date: string) => void;
  minDate?: string;
  maxDate?: string;
}

export function DateField({ value, onChange, minDate, maxDate, ...fieldProps }: DateFieldProps) {
  const device = useDevice();
  const { formatDate } = useFormat();
  const today = toPortDate(useServerNow(QUARTER_HOUR_MS), usePort().timeZone);
  const isCurrentYear = value.slice(0, 4) === today.slice(0, 4);
  const text = value && formatDate(value, isCurrentYear ? 'date' : 'fullDate');
  return (
    <Field {...fieldProps}>
      <device.DateTimePicker
        mode="date"
        label={fieldProps.label}
        value={value}
        defaultValue={minDate ?? today}
        valueText={text}
        minDate={minDate}
        maxDate={maxDate}
        onChange={onChange}
      >
        <PickerBox text={text} icon="calendar-outline" hasError={Boolean(fieldProps.error)} />
      </device.DateTimePicker>
    </Field>
  );
}

function roundDownToStep(time: string): string {
  const minutes = Number(time.slice(3, 5));
  return time.slice(0, 3) + String(minutes - (minutes % PICKER_STEP_MINUTES)).padStart(2, '0');
}

export interface TimeFieldProps extends FieldProps {
  /** A port time, `HH:mm`, or empty. */
  value: string;
  onChange: (time: string) => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps) {
  const device = useDevice();
  const currentTime = toPortTime(useServerNow(QUARTER_HOUR_MS), usePort().timeZone);
  return (
    <Field {...fieldProps}>
      <device.DateTimePicker
        mode="time"
        label={fieldProps.label}
        value={value}
        defaultValue={roundDownToStep(currentTime)}
        valueText={value}
        onChange={(time) => onChange(roundDownToStep(time))}
      >
        <PickerBox text={value} icon="time-outline" hasError={Boolean(fieldProps.error)} />
      </device.DateTimePicker>
    </Field>
  );
}
