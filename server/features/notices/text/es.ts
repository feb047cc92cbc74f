import type { BookingValues, NoticeTemplates } from './templates';

const describeCharge = ({ amount }: BookingValues) => amount && `Total: ${amount}.`;
const describeRefund = ({ amount }: BookingValues) => amount && `Le reembolsaremos ${amount}.`;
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
      title: 'Estadía extendida',
      body: `${values.plate} puede quedarse en ${values.zone} hasta el ${values.endDateTime}.`,
      paymentNote: describeCharge(values),
    }),
    booking_cancelled: (values) => ({
      title: values.isPlural ? 'Reservas canceladas' : 'Reserva cancelada',
      body: `${values.zone}: ${values.summary}.`,
      paymentNote: describeRefund(values),
    }),
    booking_cancelled_by_staff: (values) => ({
      title: 'El puerto canceló su reserva',
      body: `${values.zone}: ${values.summary}. Motivo: ${values.reason}`,
      paymentNote: describeRefund(values),
    }),
    booking_cancelled_unpaid: (values) => ({
      title: 'Reserva cancelada por falta de pago',
      body: `${values.zone}: ${values.summary}. Reserve de nuevo si aún necesita el espacio.`,
      paymentNote: describeRefund(values),
    }),
    request_received: ({ zone, summary, amount }) => ({
      title: 'Solicitud enviada',
      body: `${zone}: ${summary}. Le avisaremos cuando el puerto decida.`,
      paymentNote: amount && `Pagará ${amount} solo si se aprueba.`,
    }),
    request_approved: (values) => ({
      title: 'Solicitud aprobada',
      body: `${values.zone}: ${values.summary}.`,
      paymentNote: describeCharge(values),
    }),
    request_rejected: ({ zone, summary, reason }) => ({
      title: 'Solicitud rechazada',
      body: `${zone}: ${summary}. Motivo: ${reason}`,
      paymentNote: 'No se le cobró nada.',
    }),
    request_expired: ({ zone, summary }) => ({
      title: 'Solicitud vencida',
      body: `${zone}: ${summary}. No se aprobó antes de su inicio.`,
      paymentNote: 'No se le cobró nada.',
    }),
    request_payment_failed: ({ zone, summary, amount, reason }) => ({
      title: 'Su solicitud necesita otro método de pago',
      body: `${zone}: ${summary}. Abra la solicitud en Drayside para elegir uno.`,
      paymentNote: `No pudimos cobrar ${amount}. ${reason}`,
    }),
    payment_returned: ({ zone, summary, amount, reason }) => ({
      title: 'Por favor, pague de nuevo',
      body: `${zone}: ${summary}. Si una estadía sigue sin pagar a su inicio, se cancela.`,
      paymentNote: `Su pago bancario fue devuelto y debe ${amount}. ${reason}`,
    }),
    payment_received: (values) => ({
      title: 'Pago recibido',
      body: `${values.zone}: ${values.summary}.`,
      paymentNote: describeCharge(values),
    }),
    stay_started: ({ zone, plate, spaceNo, endDateTime }) => ({
      title: `Estaciónese en el espacio ${spaceNo}`,
      body: `${plate} tiene el espacio ${spaceNo} en ${zone} hasta el ${endDateTime}.`,
    }),
    stay_starts_soon: ({ zone, summary, startTime }) => ({
      title: `Su estadía empieza a ${addArticle(startTime)}`,
      body: `${zone}: ${summary}. Recibirá el número de espacio cuando empiece.`,
    }),
    stay_ends_soon: ({ zone, plate, endTime }) => ({
      title: `Su estadía termina a ${addArticle(endTime)}`,
      body: `${plate} debe salir de ${zone}. Extienda la estadía si necesita más tiempo.`,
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
      body: `Su estadía en ${zone} empezó a ${addArticle(startTime)} con todos los espacios ocupados. Libere uno, o cancele y reembolse la reserva.`,
    }),
  },
  waitlist: {
    waitlist_offer: ({ zone, stay, expiryTime }) => ({
      title: 'Se liberó un espacio',
      body: `${zone}: ${stay}. La oferta se lo aparta hasta ${addArticle(expiryTime)}. Resérvelo en Drayside.`,
    }),
    waitlist_expired: ({ zone, stay }) =>
      zone
        ? {
            title: 'Oferta vencida',
            body: `${zone}: ${stay}. El espacio ya no está apartado para usted.`,
          }
        : {
            title: 'No se liberó ningún espacio',
            body: `Terminó su espera para el ${stay}. Pruebe otra zona u otro horario.`,
          },
    auto_book_failed: ({ zone, stay, expiryTime }) => ({
      title: 'No pudimos reservar por usted',
      body: `${zone}: ${stay}. El espacio sigue apartado hasta ${addArticle(expiryTime)}; aún puede reservarlo en Drayside.`,
    }),
  },
  summarizeGroup: (bookingCount, firstStart) => `${bookingCount} reservas desde el ${firstStart}`,
  email: {
    formatOrderLine: (orderNo) => `Número de orden: ${orderNo}`,
    formatFooter: (portName, supportEmail) =>
      `Drayside, ${portName}\nTodas las horas son del puerto. Elija sus avisos en los ajustes de la app.\nPreguntas: ${supportEmail}`,
    receiptLine: 'Adjuntamos su recibo.',
  },
};
