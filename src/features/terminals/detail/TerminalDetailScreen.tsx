import { useTranslation } from 'react-i18next';
import type { TerminalDetail } from '@/contract/terminals';
import { terminalsApi, useGetTerminalQuery } from '@/src/api/terminals';
import {
  IconButton,
  PortTimeNote,
  QueryState,
  Screen,
  ScreenScroll,
} from '@/src/components/common';
import { CameraGallery } from '@/src/features/cameras';
import { useExternalApps } from '@/src/hooks/useExternalApps';
import { usePolling } from '@/src/hooks/usePolling';
import type { ScreenProps } from '@/src/navigation/routes';
import { TerminalCard } from '../TerminalCard';
import { ForecastSection } from './ForecastSection';
import { GateHoursSection } from './GateHoursSection';
import { TrendSection } from './TrendSection';

function DirectionsButton({ terminal: { name, lat, lon } }: { terminal: TerminalDetail }) {
  const { t } = useTranslation();
  const { openDirections } = useExternalApps();
  if (lat === null || lon === null) return null;
  return (
    <IconButton
      icon="navigate-outline"
      color="primary"
      label={t('terminals.directions')}
      onPress={() => openDirections({ name, lat, lon })}
    />
  );
}

export function TerminalDetailScreen({ route }: ScreenProps<'TerminalDetail'>) {
  const { t } = useTranslation();
  const { terminalId } = route.params;
  const query = useGetTerminalQuery({ params: { id: terminalId } });
  usePolling(query);
  const detail = query.currentData;

  // On a weak signal, the list's copy is often newer than the cached detail, or the only one.
  const list = terminalsApi.endpoints.listTerminals.useQueryState();
  const listed = list.data?.items.find(({ id }) => id === terminalId);
  const isListNewer =
    listed !== undefined && (list.fulfilledTimeStamp ?? 0) > (query.fulfilledTimeStamp ?? 0);
  const summary = isListNewer ? listed : detail;

  return (
    <Screen
      title={summary?.name ?? t('terminals.terminal')}
      actions={detail && <DirectionsButton terminal={detail} />}
      fetchedAt={(isListNewer ? list : query).fulfilledTimeStamp}
    >
      <ScreenScroll onRefresh={query.refetch}>
        {summary && <TerminalCard terminal={summary} title={t('terminals.gateStatus')} />}
        <QueryState query={query}>
          {({ cameras, samples, forecast, gateHours }) => (
            <>
              <CameraGallery cameras={cameras} terminalId={terminalId} />
              <TrendSection samples={samples} />
              <ForecastSection forecast={forecast} />
              <GateHoursSection gateHours={gateHours} />
              <PortTimeNote />
            </>
          )}
        </QueryState>
      </ScreenScroll>
    </Screen>
  );
}
