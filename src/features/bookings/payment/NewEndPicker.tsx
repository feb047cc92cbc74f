import { useTranslation } from 'react-i18next';
import { Banner, ChoiceChips, ControlRow, DateField, TimeField } from '@/src/components/common';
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
        <ControlRow>
          <DateField
            label={t('parking.stay.endDate')}
            minDate={newEnd.minDate}
            value={newEnd.date}
            onChange={newEnd.setDate}
          />
          <TimeField
            label={t('parking.stay.endTime')}
            value={newEnd.time}
            onChange={newEnd.setTime}
          />
        </ControlRow>
      )}
      {newEnd.errorCode && <Banner tone="danger" message={t(`fieldErrors.${newEnd.errorCode}`)} />}
    </>
  );
}
