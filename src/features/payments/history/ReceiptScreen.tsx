import { useTranslation } from 'react-i18next';
import { receiptEndpoints, type Receipt } from '@/contract/receipts';
import { callEndpoint } from '@/src/api/client';
import { useGetReceiptQuery } from '@/src/api/payments';
import {
  Banner,
  Button,
  ControlRow,
  QueryState,
  Screen,
  ScreenScroll,
} from '@/src/components/common';
import { useExternalApps } from '@/src/hooks/useExternalApps';
import { useFormat } from '@/src/hooks/useFormat';
import { usePort } from '@/src/hooks/usePort';
import type { ScreenProps } from '@/src/navigation/routes';
import { useFileDownload } from '../useFileDownload';
import { ReceiptDetails } from './ReceiptDetails';
import { useReceiptLabels } from './useReceiptLabels';

const MAX_SHARED_LINES = 25;

/** The receipt as plain text, without the payment method. */
function useShareContent(receipt: Receipt) {
  const { t } = useTranslation();
  const { formatCents, formatInstant, formatStay } = useFormat();
  const port = usePort();
  const labels = useReceiptLabels();
  const title = `${labels.title} ${receipt.orderNo}`;
  const omittedCount = receipt.lines.length - MAX_SHARED_LINES;
  const refundCents = receipt.refundedCents + receipt.deferredRefundCents;
  const textLines = [
    `${title} · ${port.name}`,
    `${formatInstant(receipt.at, 'fullDateTime')} · ${labels.paymentStatuses[receipt.status]}`,
    ...receipt.lines
      .slice(0, MAX_SHARED_LINES)
      .map(
        (line) =>
          `${line.zoneName} · ${line.plate} · ${formatStay(line)} · ${formatCents(line.subtotalCents)}`,
      ),
    omittedCount > 0 && t('payments.receipt.moreStays', { count: omittedCount }),
    `${labels.tax}: ${formatCents(receipt.taxCents)}`,
    `${labels.total}: ${formatCents(receipt.amountCents)}`,
    refundCents > 0 && `${labels.refunds}: ${formatCents(-refundCents)}`,
  ];
  return { title, message: textLines.filter(Boolean).join('\n') };
}

function ReceiptActions({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation();
  const { shareText } = useExternalApps();
  const shareContent = useShareContent(receipt);
  const downloadProps = useFileDownload(() =>
    callEndpoint(receiptEndpoints.createReceiptLink, { params: { id: receipt.id } }),
  );
  return (
    <ControlRow>
      <Button
        variant="outlined"
        icon="share-outline"
        label={t('common.share')}
        onPress={() => shareText(shareContent)}
      />
      <Button
        icon="document-text-outline"
        label={t('payments.receipt.openPdf')}
        {...downloadProps}
      />
    </ControlRow>
  );
}

export function ReceiptScreen({ route, navigation }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation();
  const labels = useReceiptLabels();
  const query = useGetReceiptQuery({ params: { id: route.params.paymentId } });
  return (
    <Screen
      title={labels.title}
      fetchedAt={query.fulfilledTimeStamp}
      footer={query.currentData && <ReceiptActions receipt={query.currentData} />}
    >
      <ScreenScroll onRefresh={query.refetch}>
        <QueryState query={query}>
          {(receipt) => (
            <>
              {receipt.isLateCharge && <Banner message={t('payments.receipt.noBooking')} />}
              <ReceiptDetails receipt={receipt} />
              {!receipt.isLateCharge && (
                <Button
                  variant="tinted"
                  label={t('common.viewBooking')}
                  onPress={() =>
                    navigation.navigate('BookingDetail', { bookingId: receipt.bookingId })
                  }
                />
              )}
            </>
          )}
        </QueryState>
      </ScreenScroll>
    </Screen>
  );
}
