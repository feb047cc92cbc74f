import { useTranslation } from 'react-i18next';
import { MAX_WAITLIST_ENTRIES, OFFER_MINUTES } from '@/contract/waitlist';
import {
  AppText,
  EmptyState,
  PortTimeNote,
  QueryState,
  Screen,
  ScreenScroll,
  Section,
} from '@/src/components/common';
import { PushDeniedBanner } from '@/src/features/notices';
import { useFindParkingAction } from '@/src/hooks/useFindParkingAction';
import { EntryCard } from './EntryCard';
import { useWaitlist } from './useWaitlist';

export function WaitlistScreen() {
  const { t } = useTranslation();
  const findParkingAction = useFindParkingAction();
  const { query, now, entries, openEntries } = useWaitlist();
  const offeredEntries = openEntries.filter(({ status }) => status === 'offered');
  const waitingEntries = openEntries.filter(({ status }) => status === 'waiting');
  const endedEntries = entries.filter((entry) => !openEntries.includes(entry));

  const openSection = (
    <>
      <PushDeniedBanner />
      <Section
        title={t('waitlist.open')}
        trailing={
          <AppText variant="caption" color="secondary">
            {t('waitlist.usage', { used: openEntries.length, max: MAX_WAITLIST_ENTRIES })}
          </AppText>
        }
      >
        {[...offeredEntries, ...waitingEntries].map((entry) => (
          <EntryCard key={entry.id} entry={entry} now={now} />
        ))}
        <AppText variant="caption" color="secondary">
          {t('waitlist.explanation', { minutes: OFFER_MINUTES })}
        </AppText>
      </Section>
    </>
  );
  const emptyState = (
    <EmptyState
      icon="hourglass-outline"
      title={t('waitlist.empty.title')}
      description={t('waitlist.empty.description')}
      action={findParkingAction}
    />
  );

  return (
    <Screen title={t('waitlist.title')} fetchedAt={query.fulfilledTimeStamp}>
      <ScreenScroll onRefresh={query.refetch}>
        <QueryState query={query}>
          {() => (
            <>
              {openEntries.length > 0 ? openSection : emptyState}
              {endedEntries.length > 0 && (
                <Section title={t('waitlist.ended')}>
                  {endedEntries.map((entry) => (
                    <EntryCard key={entry.id} entry={entry} now={now} />
                  ))}
                </Section>
              )}
              {entries.length > 0 && <PortTimeNote />}
            </>
          )}
        </QueryState>
      </ScreenScroll>
    </Screen>
  );
}
