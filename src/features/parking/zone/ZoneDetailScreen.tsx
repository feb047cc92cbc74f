import { useTranslation } from 'react-i18next';
import type { ZoneResult } from '@/contract/zones';
import {
  Card,
  getVisibleData,
  PortTimeNote,
  QueryState,
  Screen,
  ScreenScroll,
} from '@/src/components/common';
import { OfferStatus } from '@/src/features/waitlist';
import type { ScreenProps, StackParams } from '@/src/navigation/routes';
import { StayPicker } from '../stay/StayPicker';
import { StaySummary } from '../stay/StaySummary';
import { ModeBadge, ZoneBadges } from '../ZoneBadges';
import { useZoneDetail, type ZoneDetail } from './useZoneDetail';
import { ZoneFacts } from './ZoneFacts';
import { ZoneFooter } from './ZoneFooter';
import { ZoneMap } from './ZoneMap';
import { ZoneNotices } from './ZoneNotices';

function ZoneContent({ zone, detail }: { zone: ZoneResult; detail: ZoneDetail }) {
  const { search, offer, heldEntry, stay, availability } = detail;
  return (
    <>
      <OfferStatus offer={offer} />
      <ZoneMap zone={zone} />
      {availability && !heldEntry ? (
        <ZoneBadges zone={zone} availability={availability} />
      ) : (
        <ModeBadge mode={zone.mode} />
      )}
      <Card isPadded={false}>
        {heldEntry ? (
          <StaySummary stay={stay} />
        ) : (
          <StayPicker
            stay={stay}
            preset={search.preset}
            onChange={(stayChoice) => search.changeSearch({ stayChoice })}
          />
        )}
      </Card>
      <PortTimeNote at={stay.start} />
      <ZoneNotices zone={zone} detail={detail} />
      <ZoneFacts zone={zone} />
    </>
  );
}

function ZoneView({ params }: { params: StackParams['ZoneDetail'] }) {
  const { t } = useTranslation();
  const detail = useZoneDetail(params);
  const { offer, zoneQuery } = detail;
  // Until the offer has loaded, the quote is for the search's stay and must not be shown.
  const query = offer.status === 'unknown' ? { ...offer.query, currentData: undefined } : zoneQuery;
  const zone = getVisibleData(query);

  return (
    <Screen
      title={zoneQuery.currentData?.name ?? t('parking.zone.title')}
      fetchedAt={detail.fetchedAt}
      footer={zone && <ZoneFooter zone={zone} detail={detail} />}
    >
      <ScreenScroll onRefresh={query.refetch}>
        <QueryState query={query}>
          {(loadedZone) => <ZoneContent zone={loadedZone} detail={detail} />}
        </QueryState>
      </ScreenScroll>
    </Screen>
  );
}

export function ZoneDetailScreen({ route: { params } }: ScreenProps<'ZoneDetail'>) {
  // A tap on a notice can replace the params of the open screen.
  return <ZoneView key={`${params.zoneId} ${params.waitlistEntryId}`} params={params} />;
}
