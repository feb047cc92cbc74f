import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, ChoiceChips, DateField, TimeField } from '@/src/components/common';
import { EXTRA_HOUR_CHOICES, type NewEnd } from './useNewEnd';

export function NewEndPicker({ newEnd }: { newEnd: NewEnd }) {
  const { t } = useTranslation();
  const hourOptions = EXTRA_HOUR_CHOICES.map((value) => ({
    value,
    label: `+${t('units.hours', { count: Number(value) })}`,
  }));
  return (
    <>
      <ChoiceChips
        label={t('extension.choiceLabel')}
        options={[...hourOptions, { value: 'custom' as const, label: t('extension.custom') }]}
        value={newEnd.choice}
        onChange={newEnd.setChoice}
      />
      {newEnd.choice === 'custom' && (
        <View className="flex-row gap-3">
          <DateField
            label={t('extension.endDate')}
            className="flex-[3]"
            minDate={newEnd.minDate}
            value={newEnd.date}
            onChange={newEnd.setDate}
          />
          <TimeField
            label={t('extension.endTime')}
            className="flex-[2]"
            value={newEnd.time}
            onChange={newEnd.setTime}
          />
        </View>
      )}
      {newEnd.errorCode && <Banner tone="danger" message={t(`fieldErrors.${newEnd.errorCode}`)} />}
    </>
  );
}
