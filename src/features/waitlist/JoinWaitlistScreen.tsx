import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getBookingCutoff } from '@/contract/rules/stay';
import { MAX_WAITLIST_ENTRIES, OFFER_MINUTES } from '@/contract/waitlist';
import { useSearchZonesQuery } from '@/src/api/zones';
import {
  Banner,
  Card,
  Divider,
  FormScroll,
  FormSwitchRow,
  getVisibleData,
  PortTimeNote,
  QueryState,
  Screen,
  SubmitButton,
} from '@/src/components/common';
import { PushDeniedBanner } from '@/src/features/notices';
import { useFormat } from '@/src/hooks/useFormat';
import { usePort } from '@/src/hooks/usePort';
import type { ScreenProps } from '@/src/navigation/routes';
import { AutoBookFields } from './AutoBookFields';
import { EntryCriteria } from './EntryCriteria';
import { IconLine } from './IconLine';
import { useJoinForm } from './useJoinForm';
import { useWaitlist } from './useWaitlist';

/** An entry expires once its stay can no longer be booked, or requested. */
function EntryExpiry({ start, isRequest }: { start: string; isRequest: boolean }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const { timeZone } = usePort();
  const expiresAt = isRequest ? start : getBookingCutoff(new Date(start), timeZone);
  const time = formatInstant(expiresAt, 'dateTime');
  return <IconLine icon="hourglass-outline" text={t('waitlist.join.expiry', { time })} />;
}

export function JoinWaitlistScreen({ route, navigation }: ScreenProps<'JoinWaitlist'>) {
  const { t } = useTranslation();
  const { zoneId, start, end, equipment, power } = route.params;
  const form = useJoinForm({ route, navigation });
  const shouldAutoBook = useWatch({ control: form.control, name: 'shouldAutoBook' });
  const isAtLimit = useWaitlist().openEntries.length >= MAX_WAITLIST_ENTRIES;

  const query = useSearchZonesQuery({ query: { start, end, equipment, power } });
  const results = getVisibleData(query)?.items;
  const zones = results?.filter(({ id }) => !zoneId || id === zoneId) ?? [];
  const zoneName = zoneId ? zones[0]?.name : null;

  function renderForm() {
    if (zoneName === undefined) {
      return <Banner tone="warning" message={t('waitlist.join.zoneMismatch')} />;
    }
    return (
      <>
        {isAtLimit && (
          <Banner
            tone="warning"
            message={t('errors.waitlist_limit_reached')}
            action={{
              label: t('waitlist.join.manage'),
              onPress: () => navigation.navigate('Waitlist'),
            }}
          />
        )}
        <Card>
          <EntryCriteria zoneName={zoneName} criteria={route.params} />
          <EntryExpiry start={start} isRequest={Boolean(zoneId) && zones[0]?.mode === 'approval'} />
          <PortTimeNote at={start} />
        </Card>
        <Banner
          icon="notifications-outline"
          title={t('waitlist.join.free')}
          message={t('waitlist.explanation', { minutes: OFFER_MINUTES })}
        />
        <PushDeniedBanner />
        {zones.length > 0 && (
          <View>
            <Divider />
            <FormSwitchRow
              control={form.control}
              name="shouldAutoBook"
              label={t('waitlist.autoBook.label')}
              description={t('waitlist.autoBook.description')}
            />
            <Divider />
          </View>
        )}
        {zones.length > 0 && shouldAutoBook && <AutoBookFields form={form} zones={zones} />}
      </>
    );
  }

  const canJoin = results !== undefined && zoneName !== undefined && !isAtLimit;
  return (
    <Screen
      title={t('waitlist.join.title')}
      footer={<SubmitButton form={form} label={t('waitlist.join.title')} isDisabled={!canJoin} />}
    >
      <FormScroll>
        <QueryState query={query}>{renderForm}</QueryState>
      </FormScroll>
    </Screen>
  );
}
