import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable, View } from 'react-native';
import { Button, Sheet } from '@/src/components/common';
import { useTheme } from '@/src/providers/ThemeProvider';
import { PICKER_STEP_MINUTES } from '../constants';
import type { DateTimePickerProps } from '../types';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

// UIDatePicker has no 24-hour option; it follows the locale.
const TWENTY_FOUR_HOUR_LOCALE = 'en-GB';

/**
 * Encodes a wall-clock value in the phone's zone, which the native pickers display. Noon and
 * mid-January avoid clock changes, so the value round-trips in every zone.
 */
function toPickerDate(mode: DateTimePickerProps['mode'], value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2020-01-15T${value}:00`);
}

export function PhoneDateTimePicker({
  mode,
  label,
  value,
  defaultValue,
  valueText,
  minDate,
  maxDate,
  onChange,
  children,
}: DateTimePickerProps) {
  const { t, i18n } = useTranslation();
  const { scheme, colors } = useTheme();
  const initialDate = toPickerDate(mode, value || defaultValue);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [draftDate, setDraftDate] = useState(initialDate);

  const pickerOptions = {
    mode,
    minuteInterval: PICKER_STEP_MINUTES,
    minimumDate: minDate ? new Date(`${minDate}T00:00:00`) : undefined,
    maximumDate: maxDate ? new Date(`${maxDate}T23:59:59`) : undefined,
  } as const;

  function commitDate(date: Date) {
    setIsSheetOpen(false);
    onChange(format(date, VALUE_PATTERNS[mode]));
  }

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...pickerOptions,
        value: initialDate,
        is24Hour: true,
        display: mode === 'time' ? 'spinner' : 'default',
        positiveButton: { label: t('common.done') },
        negativeButton: { label: t('common.cancel') },
        onValueChange: (_event, date) => commitDate(date),
      });
    } else {
      setDraftDate(initialDate);
      setIsSheetOpen(true);
    }
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText}
        className="active:opacity-70"
        onPress={openPicker}
      >
        {children}
      </Pressable>
      <Sheet title={label} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <View className="items-center">
          <DateTimePicker
            {...pickerOptions}
            value={draftDate}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={mode === 'date' ? i18n.language : TWENTY_FOUR_HOUR_LOCALE}
            themeVariant={scheme}
            accentColor={colors.primary}
            onValueChange={(_event, date) => setDraftDate(date)}
          />
        </View>
        <Button label={t('common.done')} onPress={() => commitDate(draftDate)} />
      </Sheet>
    </>
  );
}
