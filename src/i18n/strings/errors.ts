import { MAX_PENDING_ORDERS } from '@/contract/checkout';
import { MAX_WAITLIST_ENTRIES } from '@/contract/waitlist';
import type { ApiErrorCode } from '@/src/api/errors';
import type { Translation } from '../defineStrings';

export const errors: Record<ApiErrorCode, Translation> = {
  // Connection
  unreachable: {
    en: "Can't reach the port. Check your signal.",
    es: 'No hay conexión con el puerto. Revisa tu señal.',
  },
  timeout: {
    en: 'The port took too long to answer. Check your signal.',
    es: 'El puerto tardó demasiado en responder. Revisa tu señal.',
  },

  // General
  validation_failed: {
    en: 'Check what you entered and try again.',
    es: 'Revisa los datos e inténtalo de nuevo.',
  },
  malformed_request: {
    en: "That couldn't be sent. Update the app and try again.",
    es: 'No se pudo enviar. Actualiza la app e inténtalo de nuevo.',
  },
  unauthenticated: { en: 'Sign in to continue.', es: 'Inicia sesión para continuar.' },
  forbidden: { en: 'Not allowed', es: 'No permitido' },
  not_found: {
    en: "We couldn't find that. It may have been removed.",
    es: 'No lo encontramos. Puede que se haya eliminado.',
  },
  payload_too_large: { en: "That's too large to send.", es: 'Es demasiado grande para enviarlo.' },
  rate_limited: {
    en: 'Too many tries. Wait a few minutes and try again.',
    es: 'Demasiados intentos. Espera unos minutos e inténtalo de nuevo.',
  },
  internal_error: { en: 'Something went wrong on our side.', es: 'Algo falló de nuestro lado.' },
  service_unavailable: {
    en: 'The service is busy. Try again in a moment.',
    es: 'El servicio está ocupado. Inténtalo en un momento.',
  },

  // Accounts
  invalid_credentials: {
    en: "Those sign-in details don't match. Check them and try again.",
    es: 'Los datos de acceso no coinciden. Revísalos e inténtalo de nuevo.',
  },
  account_not_found: {
    en: 'No account has this e-mail address.',
    es: 'Ninguna cuenta tiene este correo.',
  },
  email_taken: {
    en: 'An account already has this e-mail address.',
    es: 'Ya hay una cuenta con este correo.',
  },
  code_not_sent: {
    en: "We couldn't send the code. Try again in a moment.",
    es: 'No pudimos enviar el código. Inténtalo en un momento.',
  },
  account_in_use: {
    en: 'This account still has open bookings or payments.',
    es: 'Esta cuenta aún tiene reservas o pagos pendientes.',
  },
  last_staff_member: {
    en: 'Appoint another staff member first.',
    es: 'Primero nombra a otro miembro del personal.',
  },

  // Zones
  bookings_stranded: {
    en: 'This change would leave existing bookings without a space.',
    es: 'Este cambio dejaría sin espacio a reservas existentes.',
  },

  // Bookings
  zone_full: { en: 'No space is free at that time.', es: 'No hay espacio libre en ese horario.' },
  price_changed: {
    en: "The price changed, and you weren't charged. Check the new total.",
    es: 'El precio cambió y no se te cobró. Revisa el nuevo total.',
  },
  plate_overlap: {
    en: 'This plate already has a booking at that time.',
    es: 'Esta placa ya tiene una reserva en ese horario.',
  },
  pending_limit_reached: {
    en: `You have ${MAX_PENDING_ORDERS} requests waiting. Withdraw one or wait for a decision.`,
    es: `Tienes ${MAX_PENDING_ORDERS} solicitudes pendientes. Retira una o espera una respuesta.`,
  },
  cancel_window_closed: { en: 'Cancellation window closed', es: 'Plazo de cancelación vencido' },
  invalid_booking_state: {
    en: 'This booking has changed, so that is no longer possible.',
    es: 'Esta reserva cambió y eso ya no es posible.',
  },
  already_decided: {
    en: 'This request has already been decided.',
    es: 'Esta solicitud ya fue resuelta.',
  },
  extension_pending: {
    en: 'An extension of this booking is already pending.',
    es: 'Esta reserva ya tiene una extensión pendiente.',
  },
  no_space_number: {
    en: 'Every space in this zone is occupied right now.',
    es: 'Todos los espacios de esta zona están ocupados ahora.',
  },
  check_in_too_early: {
    en: "It's too early to check in this truck.",
    es: 'Aún es pronto para registrar la entrada de este camión.',
  },

  // Waitlist
  waitlist_limit_reached: {
    en: `You can wait for ${MAX_WAITLIST_ENTRIES} stays at a time. Leave one to join another.`,
    es: `Puedes esperar ${MAX_WAITLIST_ENTRIES} estancias a la vez. Sal de una para unirte a otra.`,
  },
  waitlist_duplicate: {
    en: "You're already on the waitlist for this stay.",
    es: 'Ya estás en la lista de espera para esta estancia.',
  },
  space_available: {
    en: 'A space is free now, so you can book it.',
    es: 'Ya hay un espacio libre y puedes reservarlo.',
  },
  offer_unavailable: {
    en: 'This offer is no longer available.',
    es: 'Esta oferta ya no está disponible.',
  },

  // Payments
  payment_refused: {
    en: 'The payment was declined. Try another payment method.',
    es: 'El pago fue rechazado. Prueba otro método de pago.',
  },
  payment_pending: {
    en: "We're still confirming your payment. Don't pay again.",
    es: 'Seguimos confirmando tu pago. No pagues de nuevo.',
  },
  payment_in_progress: {
    en: 'A payment is already in progress. Wait for it to finish.',
    es: 'Ya hay un pago en curso. Espera a que termine.',
  },
  nothing_owed: {
    en: 'Nothing is owed on this booking.',
    es: 'Esta reserva no tiene saldo pendiente.',
  },
  idempotency_key_reused: {
    en: 'This checkout was already sent with other details. Check your bookings first.',
    es: 'Este pago ya se envió con otros datos. Revisa primero tus reservas.',
  },
  order_too_large: {
    en: 'This order is too large. Split it into smaller ones.',
    es: 'Este pedido es demasiado grande. Divídelo en varios.',
  },

  // Payment methods
  method_in_use: {
    en: 'A pending request or waitlist entry uses this method. Withdraw or leave it first.',
    es: 'Una solicitud o lista de espera usa este método. Retírala o sal de ella primero.',
  },
  method_limit_reached: {
    en: "You can't save more payment methods. Remove one first.",
    es: 'No puedes guardar más métodos de pago. Elimina uno primero.',
  },
  method_not_saved: {
    en: "We couldn't save this payment method. Try again in a moment.",
    es: 'No pudimos guardar este método de pago. Inténtalo en un momento.',
  },

  // Fleet
  roster_limit_reached: {
    en: 'Your roster is full. Remove an entry first.',
    es: 'Tu lista está llena. Elimina un registro primero.',
  },

  // Feeds and terminals
  invalid_feed_key: { en: "This feed key isn't valid.", es: 'Esta clave de datos no es válida.' },
};
