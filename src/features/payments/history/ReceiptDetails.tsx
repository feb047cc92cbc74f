import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPaymentStatusNote } from '@/contract/receiptLabels';
import { getTotalAfterRefunds, type Receipt } from '@/contract/receipts';
import {
  AppText,
  Button,
  Card,
  DetailRow,
  Divider,
  PortTimeNote,
  Section,
} from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';
import { usePort } from '@/src/hooks/usePort';
import { useSettings } from '@/src/hooks/useSettings';
import { AmountLine } from '../AmountLine';
import { PaymentStatusBadge } from './PaymentStatusBadge';
import { useReceiptLabels } from './useReceiptLabels';

// A fleet's series can have over a thousand lines.
const FIRST_LINE_COUNT = 5;
const MORE_LINE_COUNT = 50;

interface ReceiptProps {
  receipt: Receipt;
}

function ReceiptSummary({ receipt }: ReceiptProps) {
  const { formatCents, formatInstant } = useFormat();
  const port = usePort();
  const labels = useReceiptLabels();
  const statusNote = getPaymentStatusNote(receipt.status, useSettings().language);
  return (
    <>
      <View className="items-center gap-1.5 py-2">
        <AppText variant="caption" color="secondary" className="text-center">
          {port.name} · {labels.purposes[receipt.purpose]}
        </AppText>
        <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatCents(receipt.amountCents)}
        </AppText>
        <PaymentStatusBadge status={receipt.status} />
        {statusNote ? (
          <AppText color="secondary" className="pt-1 text-center">
            {statusNote}
          </AppText>
        ) : null}
      </View>
      <Card>
        <DetailRow label={labels.order} value={receipt.orderNo} />
        <DetailRow label={labels.date} value={formatInstant(receipt.at, 'fullDateTime')} />
        {receipt.method ? <DetailRow label={labels.method} value={receipt.method} /> : null}
        <DetailRow label={labels.billedTo} value={receipt.payerCompany || receipt.payerName} />
        {receipt.returnedAt ? (
          <DetailRow
            label={labels.returnedOn}
            value={formatInstant(receipt.returnedAt, 'fullDate')}
            valueColor="danger"
          />
        ) : null}
      </Card>
    </>
  );
}

function ReceiptLines({ receipt }: ReceiptProps) {
  const { t } = useTranslation();
  const { formatCents, formatStay } = useFormat();
  const labels = useReceiptLabels();
  const [shownCount, setShownCount] = useState(FIRST_LINE_COUNT);
  const hiddenCount = receipt.lines.length - shownCount;
  return (
    <Section title={t('payments.receipt.stays', { count: receipt.lines.length })}>
      <Card>
        <View className="gap-3 pb-1">
          {receipt.lines.slice(0, shownCount).map((line) => (
            <AmountLine
              key={line.bookingId}
              title={line.zoneName}
              amountCents={line.subtotalCents}
              captions={[[formatStay(line)], [line.plate, line.driverName, line.reference]]}
            />
          ))}
          {hiddenCount > 0 && (
            <Button
              variant="tinted"
              label={t('payments.receipt.showMore', { count: hiddenCount })}
              onPress={() => setShownCount(shownCount + MORE_LINE_COUNT)}
            />
          )}
          <Divider />
        </View>
        <DetailRow label={labels.subtotal} value={formatCents(receipt.subtotalCents)} />
        <DetailRow label={labels.tax} value={formatCents(receipt.taxCents)} />
        <DetailRow isStrong label={labels.total} value={formatCents(receipt.amountCents)} />
      </Card>
    </Section>
  );
}

function ReceiptRefunds({ receipt }: ReceiptProps) {
  const { formatCents, formatInstant } = useFormat();
  const labels = useReceiptLabels();
  if (receipt.refunds.length === 0) return null;
  return (
    <Section title={labels.refunds}>
      <Card
        footer={
          !receipt.returnedAt && (
            <DetailRow
              isStrong
              label={labels.totalAfterRefunds}
              value={formatCents(getTotalAfterRefunds(receipt))}
            />
          )
        }
      >
        {receipt.refunds.map(({ id, status, at, amountCents }) => (
          <AmountLine
            key={id}
            title={labels.refundStatuses[status]}
            amountCents={-amountCents}
            captions={[[formatInstant(at, 'fullDateTime')]]}
          />
        ))}
      </Card>
    </Section>
  );
}

function AuthorizationCopy({ receipt: { achAuthorization } }: ReceiptProps) {
  const { formatInstant } = useFormat();
  const labels = useReceiptLabels();
  if (!achAuthorization) return null;
  return (
    <Section title={labels.achAuthorization}>
      <AppText variant="caption" color="label">
        {achAuthorization.text}
      </AppText>
      {achAuthorization.acceptedAt ? (
        <DetailRow
          label={labels.accepted}
          value={formatInstant(achAuthorization.acceptedAt, 'fullDateTime')}
        />
      ) : null}
    </Section>
  );
}

export function ReceiptDetails({ receipt }: ReceiptProps) {
  return (
    <>
      <ReceiptSummary receipt={receipt} />
      <ReceiptLines receipt={receipt} />
      <ReceiptRefunds receipt={receipt} />
      <AuthorizationCopy receipt={receipt} />
      <PortTimeNote at={receipt.at} />
    </>
  );
}
