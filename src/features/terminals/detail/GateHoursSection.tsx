import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getWeekday, listScheduleRows } from '@/contract/rules/gateHours';
import { MINUTE_MS, toPortDate } from '@/contract/rules/portTime';
import type { GateShift } from '@/contract/terminals';
import { AppText, Card, Section } from '@/src/components/common';
import { usePort } from '@/src/hooks/usePort';
import { useServerNow } from '@/src/hooks/useServerNow';
import { useSettings } from '@/src/hooks/useSettings';

const TODAY_TEXT = { variant: 'bodyStrong' } as const;
const OTHER_DAY_TEXT = { color: 'secondary' } as const;

export function GateHoursSection({ gateHours }: { gateHours: GateShift[] | null }) {
  const { t } = useTranslation();
  const { language } = useSettings();
  const currentWeekday = getWeekday(toPortDate(useServerNow(MINUTE_MS), usePort().timeZone));

  return (
    <Section title={t('terminals.hours.title')}>
      {gateHours ? (
        <Card>
          {listScheduleRows(gateHours, language).map(({ weekdays, label, shifts }) => {
            const textProps = weekdays.includes(currentWeekday) ? TODAY_TEXT : OTHER_DAY_TEXT;
            return (
              <View key={label} accessible className="flex-row flex-wrap gap-x-4">
                <AppText {...textProps}>{label}</AppText>
                <AppText {...textProps} className="grow text-right">
                  {shifts.join('\n') || t('terminals.status.closed')}
                </AppText>
              </View>
            );
          })}
        </Card>
      ) : (
        <AppText color="secondary">{t('terminals.hours.unknown')}</AppText>
      )}
    </Section>
  );
}
