import type { Port } from '../port';
import type { Language } from '../users';
import { formatCents } from './format';

export interface AchAuthorizationTerms {
  port: Pick<Port, 'name' | 'supportEmail'>;
  /** Undefined while the account number is still being typed. */
  last4: string | undefined;
  /** One debit. Without it, the wording is the standing authorization of a saved account. */
  debit?: { amountCents: number; isOnApproval: boolean };
}

function formatEnglish({ port, last4, debit }: AchAuthorizationTerms): string {
  const account = last4 ? `my bank account ending in ${last4}` : 'the bank account above';
  if (!debit) {
    return `I authorize ${port.name} to keep ${account} on file and to debit it by ACH for each parking payment that I confirm or set up with “Book it for me”, for the amount or within the limit shown to me, when the booking is made or approved. I can revoke this at any time by removing the account in the app or by writing to ${port.supportEmail}.`;
  }
  const timing = debit.isOnApproval
    ? 'when it approves my request'
    : 'today or on the next banking day';
  return `I authorize ${port.name} to debit ${formatCents(debit.amountCents)} once by ACH from ${account} ${timing}, and to credit any refund to it. I can revoke this before the debit is sent by writing to ${port.supportEmail}.`;
}

function formatSpanish({ port, last4, debit }: AchAuthorizationTerms): string {
  const account = last4
    ? `mi cuenta bancaria terminada en ${last4}`
    : 'la cuenta bancaria indicada arriba';
  if (!debit) {
    return `Autorizo a ${port.name} a guardar ${account} y a debitar de ella por ACH cada pago de estacionamiento que yo confirme o programe con «Reservar por mí», por el importe o dentro del límite que se me muestre, cuando se haga o se apruebe la reserva. Puedo revocar esta autorización en cualquier momento quitando la cuenta en la app o escribiendo a ${port.supportEmail}.`;
  }
  const timing = debit.isOnApproval
    ? 'cuando apruebe mi solicitud'
    : 'hoy o el siguiente día hábil bancario';
  return `Autorizo a ${port.name} a debitar ${formatCents(debit.amountCents)} una sola vez por ACH de ${account} ${timing}, y a abonar en ella cualquier reembolso. Puedo revocar esta autorización antes de que se envíe el débito escribiendo a ${port.supportEmail}.`;
}

/** The wording that the payer accepts at checkout, and that the receipt repeats as their copy. */
export function formatAchAuthorization(terms: AchAuthorizationTerms, language: Language): string {
  return { en: formatEnglish, es: formatSpanish }[language](terms);
}
