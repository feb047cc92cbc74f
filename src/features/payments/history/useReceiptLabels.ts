import { RECEIPT_LABELS, type ReceiptLabels } from '@/contract/receiptLabels';
import { useSettings } from '@/src/hooks/useSettings';

export function useReceiptLabels(): ReceiptLabels {
  return RECEIPT_LABELS[useSettings().language];
}
