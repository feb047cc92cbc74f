import { useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MINUTE_MS } from '@/contract/rules/portTime';
import { filterVessels } from '@/contract/rules/vessels';
import { VESSEL_PHASES, type Vessel, type VesselPhase } from '@/contract/vessels';
import { useListVesselsQuery } from '@/src/api/vessels';
import {
  AppText,
  EmptyState,
  PortTimeNote,
  QueryList,
  Screen,
  SearchField,
  SegmentedControl,
  UpdateTime,
} from '@/src/components/common';
import { usePolling } from '@/src/hooks/usePolling';
import { useServerNow } from '@/src/hooks/useServerNow';
import { VesselRow } from './VesselRow';

/** Someone who searches rarely knows the phase, so matches in other phases follow those in `phase`. */
function selectVessels(vessels: Vessel[], phase: VesselPhase, search: string): Vessel[] {
  const matches = filterVessels(vessels, { search });
  const otherMatches = search ? matches.filter((vessel) => vessel.phase !== phase) : [];
  return [...matches.filter((vessel) => vessel.phase === phase), ...otherMatches];
}

export function VesselsScreen() {
  const { t } = useTranslation();
  const now = useServerNow(MINUTE_MS);
  // The whole schedule is fetched and filtered here, so that segments and search work offline.
  const query = useListVesselsQuery();
  usePolling(query);
  const [phase, setPhase] = useState<VesselPhase>('at_port');
  const [searchText, setSearchText] = useState('');
  const search = useDeferredValue(searchText.trim());
  const selectItems = useCallback(
    (vessels: Vessel[]) => selectVessels(vessels, phase, search),
    [phase, search],
  );
  const updatedAt = query.currentData?.updatedAt;

  return (
    <Screen title={t('shell.tabs.Vessels')} fetchedAt={query.fulfilledTimeStamp}>
      <View className="gap-3 px-4 py-3">
        <SearchField label={t('vessels.search')} value={searchText} onChange={setSearchText} />
        <SegmentedControl
          label={t('vessels.phaseLabel')}
          options={VESSEL_PHASES.map((value) => ({ value, label: t(`vessels.phase.${value}`) }))}
          value={phase}
          onChange={setPhase}
        />
      </View>
      <QueryList
        key={phase}
        variant="rows"
        query={query}
        selectItems={selectItems}
        getKey={(vessel) => vessel.id}
        renderItem={(vessel) => <VesselRow vessel={vessel} now={now} showsPhase={search !== ''} />}
        header={
          updatedAt && (
            <View className="gap-1 bg-muted px-4 py-2">
              <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
                <AppText variant="captionStrong" color="label">
                  {t(search ? 'vessels.allMatches' : `vessels.phaseDescription.${phase}`)}
                </AppText>
                <UpdateTime observedAt={updatedAt} />
              </View>
              <PortTimeNote />
            </View>
          )
        }
        empty={
          search ? (
            <EmptyState
              icon="search-outline"
              title={t('vessels.noMatch', { search })}
              action={{
                label: t('common.clearSearch'),
                variant: 'tinted',
                onPress: () => setSearchText(''),
              }}
            />
          ) : (
            <EmptyState
              icon="boat-outline"
              title={t(`vessels.emptyPhase.${phase}`)}
              description={t(updatedAt ? 'vessels.tryOtherPhase' : 'vessels.noSchedule')}
            />
          )
        }
      />
    </Screen>
  );
}
