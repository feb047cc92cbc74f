import type { BookingValues, NoticeTemplates } from './templates';

const describeCharge = ({ amount }: BookingValues) => amount && `Total: ${amount}.`;
const describeRefund = ({ amount }: BookingValues) => amount && `Te reembolsaremos ${amount}.`;
/** One o'clock takes the singular article. */
const addArticle = (time: string) => `${time.startsWith('01:') ? 'la' : 'las'} ${time}`;

export const spanishTemplates: NoticeTemplates = {
  booking: {
    booking_confirmed: (values) => ({
      title: values.isPlural ? 'Reservas confirmadas' : 'Reserva confirmada',
      body: `${values.zone}: ${values.summary}.`,
      paymentNote: describeCharge(values),
    }),
    booking_extended: (values) => ({
      title: 'Estancia extendida',
      body: `${values.plate} puede quedarse en ${values.zone} hasta el ${values.endDateTime}.`,
      paymentNote: describeCharge(values),
    }),
    booking_cancelled: (values) => ({
      title: values.isPlural ? 'Reservas canceladas' : 'Reserva cancelada',
      body: `${values.zone}: ${values.summary}.`,
      paymentNote: describeRefund(values),
    }),
    booking_cancelled_by_staff: (values) => ({
      title: 'El puerto canceló tu reserva',
      body: `${values.zone}: ${values.summary}. Motivo: ${values.reason}`,
      paymentNote: describeRefund(values),
    }),
    booking_cancelled_unpaid: (values) => ({
      title: 'Reserva cancelada por falta de pago',
      body: `${values.zone}: ${values.summary}. Reserva de nuevo si aún necesitas el espacio.`,
      paymentNote: describeRefund(values),
    }),
    request_received: ({ zone, summary, amount }) => ({
      title: 'Solicitud enviada',
      body: `${zone}: ${summary}. Te avisaremos cuando el puerto decida.`,
      paymentNote: amount && `Pagarás ${amount} solo si se aprueba.`,
    }),
    request_approved: (values) => ({
      title: 'Solicitud aprobada',
      body: `${values.zone}: ${values.summary}.`,
      paymentNote: describeCharge(values),
    }),
    request_rejected: ({ zone, summary, reason }) => ({
      title: 'Solicitud rechazada',
      body: `${zone}: ${summary}. Motivo: ${reason}`,
      paymentNote: 'No se te cobró nada.',
    }),
    request_expired: ({ zone, summary }) => ({
      title: 'Solicitud vencida',
      body: `${zone}: ${summary}. No se aprobó antes de su inicio.`,
      paymentNote: 'No se te cobró nada.',
    }),
    request_payment_failed: ({ zone, summary, amount, reason }) => ({
      title: 'Tu solicitud necesita otro método de pago',
      body: `${zone}: ${summary}. Abre la solicitud en Drayside para elegir uno.`,
      paymentNote: `No pudimos cobrar ${amount}. ${reason}`,
    }),
    payment_returned: ({ zone, summary, amount, reason }) => ({
      title: 'Vuelve a pagar',
      body: `${zone}: ${summary}. Toda estancia futura que no se pague antes de su inicio se cancelará.`,
      paymentNote: `Tu pago bancario fue devuelto y debes ${amount}. ${reason}`,
    }),
    payment_received: (values) => ({
      title: 'Pago recibido',
      body: `${values.zone}: ${values.summary}.`,
      paymentNote: describeCharge(values),
    }),
    stay_started: ({ zone, plate, summary, spaceNo, endDateTime, isPlural }) =>
      isPlural
        ? {
            title: 'Tus camiones ya tienen espacio',
            body: `${zone}: ${summary}. Cada reserva muestra su número de espacio.`,
          }
        : {
            title: `Estaciónate en el espacio ${spaceNo}`,
            body: `${plate} tiene el espacio ${spaceNo} en ${zone} hasta el ${endDateTime}.`,
          },
    stay_starts_soon: ({ zone, summary, startTime }) => ({
      title: `Tu estancia empieza a ${addArticle(startTime)}`,
      body: `${zone}: ${summary}. Recibirás el número de espacio cuando empiece.`,
    }),
    stay_ends_soon: ({ zone, plate, endTime, isPlural }) => ({
      title: `Tu estancia termina a ${addArticle(endTime)}`,
      body: `${isPlural ? 'Tus camiones deben' : `${plate} debe`} salir de ${zone}. Extiende la estancia si necesitas más tiempo.`,
    }),
    staff_request_received: ({ zone, summary }) => ({
      title: 'Nueva solicitud por revisar',
      body: `${zone}: ${summary}.`,
    }),
    staff_request_payment_failed: ({ zone, summary, amount, reason }) => ({
      title: 'Una solicitud aprobada sigue pendiente',
      body: `${zone}: ${summary}. Se le pidió al cliente otro método de pago.`,
      paymentNote: `No pudimos cobrar ${amount}. ${reason}`,
    }),
    staff_no_space_number: ({ zone, plate, startTime }) => ({
      title: `No hay espacio para ${plate}`,
      body: `Su estancia en ${zone} empezó a ${addArticle(startTime)} con todos los espacios ocupados. Libera uno, o cancela y reembolsa la reserva.`,
    }),
  },
  waitlist: {
    waitlist_offer: ({ zone, stay, expiryTime }) => ({
      title: 'Se liberó un espacio',
      body: `${zone}: ${stay}. La oferta te lo aparta hasta ${addArticle(expiryTime)}. Resérvalo en Drayside.`,
    }),
    waitlist_expired: ({ zone, stay }) =>
      zone
        ? {
            title: 'Oferta vencida',
            body: `${zone}: ${stay}. El espacio ya no está apartado para ti.`,
          }
        : {
            title: 'No se liberó ningún espacio',
            body: `Terminó tu espera para el ${stay}. Prueba otra zona u otro horario.`,
          },
    auto_book_failed: ({ zone, stay, expiryTime }) => ({
      title: 'No pudimos reservar por ti',
      body: `${zone}: ${stay}. El espacio sigue apartado hasta ${addArticle(expiryTime)}; aún puedes reservarlo en Drayside.`,
    }),
  },
  refusals: {
    authentication_required: 'La tarjeta exige 3-D Secure, que Drayside no admite.',
    processor_error: 'No se pudo procesar el pago.',
  },
  summarizeGroup: (bookingCount, firstStart) => `${bookingCount} reservas desde el ${firstStart}`,
  email: {
    formatOrderLine: (orderNo) => `Número de pedido: ${orderNo}`,
    formatFooter: (portName, supportEmail) =>
      `Drayside, ${portName}\nTodas las horas son del puerto. Elige tus avisos en los ajustes de la app.\nPreguntas: ${supportEmail}`,
    receiptLine: 'Adjuntamos tu recibo.',
  },
};
