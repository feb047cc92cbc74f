import { useTranslation } from 'react-i18next';
import type { Price } from '@/contract/quotes';
import { formatCents } from '@/contract/rules/format';
import { DetailRow, Divider } from '@/src/components/common';

interface PriceRowsProps {
  price: Price;
  subtotalLabel: string;
}

export function PriceRows({ price, subtotalLabel }: PriceRowsProps) {
  const { t } = useTranslation();
  return (
    <>
      <DetailRow label={subtotalLabel} value={formatCents(price.subtotalCents)} />
      <DetailRow label={t('bookings.price.tax')} value={formatCents(price.taxCents)} />
      <Divider />
      <DetailRow isStrong label={t('bookings.price.total')} value={formatCents(price.totalCents)} />
    </>
  );
}
