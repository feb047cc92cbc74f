import type { StatementLine } from './statements';
import type { Language } from './users';

/** The statement screen and the CSV use the same words. */
export const STATEMENT_KIND_LABELS: Record<Language, Record<StatementLine['kind'], string>> = {
  en: { charge: 'Charge', refund: 'Refund', return: 'Returned debit' },
  es: { charge: 'Cargo', refund: 'Reembolso', return: 'Débito devuelto' },
};
