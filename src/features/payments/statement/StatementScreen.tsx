import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { HOUR_MS, toPortDate } from '@/contract/rules/portTime';
import { STATEMENT_KIND_LABELS } from '@/contract/statementLabels';
import {
  statementEndpoints,
  type StatementLine,
  type StatementTotals,
} from '@/contract/statements';
import { callEndpoint } from '@/src/api/client';
import { useGetStatementInfiniteQuery } from '@/src/api/payments';
import {
  AppText,
  Badge,
  Button,
  Card,
  DetailRow,
  EmptyState,
  PortTimeNote,
  QueryList,
  Screen,
} from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';
import { usePort } from '@/src/hooks/usePort';
import { useServerNow } from '@/src/hooks/useServerNow';
import { useSettings } from '@/src/hooks/useSettings';
import { useUser } from '@/src/navigation/AccessGate';
import type { ScreenProps } from '@/src/navigation/routes';
import { AmountLine } from '../AmountLine';
import { useFileDownload } from '../useFileDownload';
import { MonthPicker } from './MonthPicker';

function TotalsCard({ totals }: { totals: StatementTotals }) {
  const { t } = useTranslation();
  const { formatCents } = useFormat();
  const breakdown = (
    <>
      <DetailRow label={t('payments.statement.charges')} value={formatCents(totals.chargedCents)} />
      {totals.refundedCents > 0 && (
        <DetailRow
          label={t('payments.statement.refunds')}
          value={formatCents(-totals.refundedCents)}
        />
      )}
      {totals.returnedCents > 0 && (
        <DetailRow
          label={t('payments.statement.returns')}
          value={formatCents(-totals.returnedCents)}
        />
      )}
    </>
  );
  return (
    <Card footer={breakdown}>
      <View>
        <AppText color="secondary">{t('payments.statement.net')}</AppText>
        <AppText variant="figure">{formatCents(totals.netCents)}</AppText>
      </View>
    </Card>
  );
}

function StatementRow({ line, onPress }: { line: StatementLine; onPress: () => void }) {
  const { formatInstant, formatStay } = useFormat();
  const kindLabel = STATEMENT_KIND_LABELS[useSettings().language][line.kind];
  return (
    <Pressable role="button" className="gap-1 px-4 py-3 active:bg-muted" onPress={onPress}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="captionStrong" color="secondary">
          {formatInstant(line.at, 'monthDay')} · {line.orderNo}
        </AppText>
        {line.kind === 'refund' && (
          <Badge label={kindLabel} icon="arrow-undo-outline" tone="info" />
        )}
        {line.kind === 'return' && (
          <Badge label={kindLabel} icon="alert-circle-outline" tone="danger" />
        )}
      </View>
      <AmountLine
        title={[line.plate, line.driverName].filter(Boolean).join(' · ')}
        amountCents={line.amountCents}
        captions={[[line.zoneName, line.reference], [formatStay(line)]]}
      />
    </Pressable>
  );
}

export function StatementScreen({ navigation }: ScreenProps<'Statement'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { timeZone } = usePort();
  const firstMonth = toPortDate(new Date(useUser().createdAt), timeZone).slice(0, 7);
  const currentMonth = toPortDate(useServerNow(HOUR_MS), timeZone).slice(0, 7);
  const [chosenMonth, setChosenMonth] = useState<string>();
  const month = chosenMonth ?? currentMonth;
  const query = useGetStatementInfiniteQuery({ params: { month } });
  const downloadProps = useFileDownload(() =>
    callEndpoint(statementEndpoints.createStatementLink, { params: { month } }),
  );
  const firstPage = query.currentData?.pages[0];
  const totals = firstPage?.items.length ? firstPage.totals : undefined;

  return (
    <Screen
      title={t('payments.statement.title')}
      fetchedAt={query.fulfilledTimeStamp}
      footer={
        totals && (
          <Button
            icon="download-outline"
            label={t('payments.statement.downloadCsv')}
            {...downloadProps}
          />
        )
      }
    >
      <QueryList
        variant="rows"
        query={query}
        getKey={({ id }) => id}
        renderItem={(line) => (
          <StatementRow
            line={line}
            onPress={() => navigation.navigate('Receipt', { paymentId: line.paymentId })}
          />
        )}
        header={
          <View className="gap-3 px-4 pb-2 pt-4">
            <MonthPicker
              value={month}
              firstMonth={firstMonth}
              lastMonth={currentMonth}
              onChange={setChosenMonth}
            />
            {totals && <TotalsCard totals={totals} />}
            <PortTimeNote />
          </View>
        }
        empty={
          <EmptyState
            icon="document-text-outline"
            title={t('payments.statement.empty', { month: formatDate(`${month}-01`, 'month') })}
            description={t('payments.statement.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
