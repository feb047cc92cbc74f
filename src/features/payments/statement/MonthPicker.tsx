import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addCalendarDays } from '@/contract/rules/portTime';
import { IconButton, SelectField } from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';

/** Months are `YYYY-MM`. */
interface MonthPickerProps {
  value: string;
  firstMonth: string;
  lastMonth: string;
  onChange: (month: string) => void;
}

function listMonthsDescending(firstMonth: string, lastMonth: string): string[] {
  const months = [lastMonth];
  let month = lastMonth;
  while (month > firstMonth) {
    month = addCalendarDays(`${month}-01`, -1).slice(0, 7);
    months.push(month);
  }
  return months;
}

export function MonthPicker({ value, firstMonth, lastMonth, onChange }: MonthPickerProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const months = listMonthsDescending(firstMonth, lastMonth);
  const previousMonth = months[months.indexOf(value) + 1];
  const nextMonth = months[months.indexOf(value) - 1];
  return (
    <View className="flex-row items-end gap-1">
      <SelectField
        label={t('payments.statement.month')}
        options={months.map((month) => ({
          value: month,
          label: formatDate(`${month}-01`, 'month'),
        }))}
        value={value}
        className="flex-1"
        onChange={onChange}
      />
      <IconButton
        icon="chevron-back"
        label={t('payments.statement.previousMonth')}
        isDisabled={!previousMonth}
        onPress={() => previousMonth && onChange(previousMonth)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('payments.statement.nextMonth')}
        isDisabled={!nextMonth}
        onPress={() => nextMonth && onChange(nextMonth)}
      />
    </View>
  );
}
