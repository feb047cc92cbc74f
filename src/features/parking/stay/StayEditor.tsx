import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addCalendarDays, toPortDate } from '@/contract/rules/portTime';
import { MAX_ADVANCE_DAYS } from '@/contract/rules/stay';
import {
  AppText,
  Button,
  ChoiceChips,
  ControlRow,
  DateField,
  PortTimeNote,
  SegmentedControl,
  TimeField,
} from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';
import { usePort } from '@/src/hooks/usePort';
import { useServerNow } from '@/src/hooks/useServerNow';
import type { StayParams } from '@/src/navigation/routes';
import { STAY_PRESETS, type StayChoice, type StayPreset } from '@/src/store/parkingSearchSlice';
import { listOccurrences, resolveStay } from './resolveStay';
import {
  changeDate,
  changeKind,
  endsNextDay,
  STAY_KINDS,
  toStay,
  toStayFields,
  validateStayFields,
  type StayFields,
} from './stayFields';

export interface StayEditorProps {
  stay: StayParams;
  /** The preset that `stay` came from. */
  preset?: StayPreset;
  onChange: (choice: StayChoice) => void;
}

function StayLength({ stay }: { stay: StayParams }) {
  const { t } = useTranslation();
  const duration = useFormat().formatDuration(Date.parse(stay.end) - Date.parse(stay.start));
  const count = listOccurrences(stay, usePort().timeZone).length;
  return (
    <AppText variant="bodyStrong" color="label" aria-live="polite" className="text-center">
      {t('parking.stay.length', { count, duration })}
    </AppText>
  );
}

export function StayEditor({ stay, preset, onChange }: StayEditorProps) {
  const { t } = useTranslation();
  const { timeZone } = usePort();
  const now = useServerNow();
  const [draft, setDraft] = useState(() => preset ?? toStayFields(stay, timeZone));

  const isPreset = typeof draft === 'string';
  const draftStay = isPreset ? resolveStay(draft, now, timeZone) : toStay(draft, timeZone);
  const fields = isPreset ? toStayFields(draftStay, timeZone) : draft;
  const errors = isPreset ? undefined : validateStayFields(fields, now, timeZone);
  const today = toPortDate(now, timeZone);

  function getErrorText(name: keyof StayFields): string | undefined {
    const code = errors?.[name];
    return code && t(`fieldErrors.${code}`);
  }

  return (
    <>
      <ChoiceChips
        label={t('parking.stay.presetsLabel')}
        options={STAY_PRESETS.map((value) => ({
          value,
          label: t(`parking.stay.presets.${value}`),
        }))}
        value={isPreset ? draft : null}
        onChange={setDraft}
      />
      <SegmentedControl
        label={t('parking.stay.kindsLabel')}
        options={STAY_KINDS.map((value) => ({ value, label: t(`parking.stay.kinds.${value}`) }))}
        value={fields.kind}
        onChange={(kind) => setDraft(changeKind(fields, kind))}
      />
      <ControlRow>
        <DateField
          label={t(fields.kind === 'single' ? 'parking.stay.date' : 'parking.stay.startDate')}
          value={fields.date}
          minDate={today}
          maxDate={addCalendarDays(today, MAX_ADVANCE_DAYS)}
          error={getErrorText('date')}
          onChange={(date) => setDraft(changeDate(fields, date))}
        />
        {fields.kind !== 'single' && (
          <DateField
            label={t(fields.kind === 'range' ? 'parking.stay.endDate' : 'parking.stay.until')}
            value={fields.lastDate}
            minDate={fields.date}
            error={getErrorText('lastDate')}
            onChange={(lastDate) => setDraft({ ...fields, lastDate })}
          />
        )}
      </ControlRow>
      <ControlRow>
        <TimeField
          label={t('parking.stay.startTime')}
          value={fields.startTime}
          error={getErrorText('startTime')}
          onChange={(startTime) => setDraft({ ...fields, startTime })}
        />
        <TimeField
          label={t('parking.stay.endTime')}
          value={fields.endTime}
          hint={endsNextDay(fields) ? t('parking.stay.nextDay') : undefined}
          error={getErrorText('endTime')}
          onChange={(endTime) => setDraft({ ...fields, endTime })}
        />
      </ControlRow>
      <PortTimeNote at={draftStay.start} />
      <View className="gap-2">
        {!errors && <StayLength stay={draftStay} />}
        <Button
          label={t('parking.stay.apply')}
          isDisabled={errors !== undefined}
          onPress={() => onChange(isPreset ? draft : draftStay)}
        />
      </View>
    </>
  );
}
