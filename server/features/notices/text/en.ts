import type { BookingValues, NoticeTemplates } from './templates';

const describeCharge = ({ amount }: BookingValues) => amount && `Total: ${amount}.`;
const describeRefund = ({ amount }: BookingValues) => amount && `We are refunding ${amount}.`;

export const englishTemplates: NoticeTemplates = {
  booking: {
    booking_confirmed: (values) => ({
      title: values.isPlural ? 'Bookings confirmed' : 'Booking confirmed',
      body: `${values.zone}: ${values.summary}.`,
      paymentNote: describeCharge(values),
    }),
    booking_extended: (values) => ({
      title: 'Stay extended',
      body: `${values.plate} can stay at ${values.zone} until ${values.endDateTime}.`,
      paymentNote: describeCharge(values),
    }),
    booking_cancelled: (values) => ({
      title: values.isPlural ? 'Bookings cancelled' : 'Booking cancelled',
      body: `${values.zone}: ${values.summary}.`,
      paymentNote: describeRefund(values),
    }),
    booking_cancelled_by_staff: (values) => ({
      title: 'The port cancelled your booking',
      body: `${values.zone}: ${values.summary}. Reason: ${values.reason}`,
      paymentNote: describeRefund(values),
    }),
    booking_cancelled_unpaid: (values) => ({
      title: 'Unpaid booking cancelled',
      body: `${values.zone}: ${values.summary}. Book again if you still need the space.`,
      paymentNote: describeRefund(values),
    }),
    request_received: ({ zone, summary, amount }) => ({
      title: 'Request sent',
      body: `${zone}: ${summary}. We will tell you when the port decides.`,
      paymentNote: amount && `You pay ${amount} only if it is approved.`,
    }),
    request_approved: (values) => ({
      title: 'Request approved',
      body: `${values.zone}: ${values.summary}.`,
      paymentNote: describeCharge(values),
    }),
    request_rejected: ({ zone, summary, reason }) => ({
      title: 'Request rejected',
      body: `${zone}: ${summary}. Reason: ${reason}`,
      paymentNote: 'You were not charged.',
    }),
    request_expired: ({ zone, summary }) => ({
      title: 'Request expired',
      body: `${zone}: ${summary}. It was not approved before its start.`,
      paymentNote: 'You were not charged.',
    }),
    request_payment_failed: ({ zone, summary, amount, reason }) => ({
      title: 'Your request needs another payment method',
      body: `${zone}: ${summary}. Open the request in Drayside to choose one.`,
      paymentNote: `We could not charge ${amount}. ${reason}`,
    }),
    payment_returned: ({ zone, summary, amount, reason }) => ({
      title: 'Please pay again',
      body: `${zone}: ${summary}. Any upcoming stay must be paid by its start, or it will be cancelled.`,
      paymentNote: `Your bank payment did not go through, so you owe ${amount}. ${reason}`,
    }),
    payment_received: (values) => ({
      title: 'Payment received',
      body: `${values.zone}: ${values.summary}.`,
      paymentNote: describeCharge(values),
    }),
    stay_started: ({ zone, plate, summary, spaceNo, endDateTime, isPlural }) =>
      isPlural
        ? {
            title: 'Your trucks have their spaces',
            body: `${zone}: ${summary}. Each booking shows its space number.`,
          }
        : {
            title: `Park in space ${spaceNo}`,
            body: `${plate} has space ${spaceNo} at ${zone} until ${endDateTime}.`,
          },
    stay_starts_soon: ({ zone, summary, startTime }) => ({
      title: `Parking starts at ${startTime}`,
      body: `${zone}: ${summary}. You get the space number when it starts.`,
    }),
    stay_ends_soon: ({ zone, plate, endTime, isPlural }) => ({
      title: `Parking ends at ${endTime}`,
      body: `${isPlural ? 'Your trucks are' : `${plate} is`} due out of ${zone}. Extend the stay if you need more time.`,
    }),
    staff_request_received: ({ zone, summary }) => ({
      title: 'New request to review',
      body: `${zone}: ${summary}.`,
    }),
    staff_request_payment_failed: ({ zone, summary, amount, reason }) => ({
      title: 'An approved request is still pending',
      body: `${zone}: ${summary}. The customer was asked for another payment method.`,
      paymentNote: `We could not charge ${amount}. ${reason}`,
    }),
    staff_no_space_number: ({ zone, plate, startTime }) => ({
      title: `No space for ${plate}`,
      body: `Its stay at ${zone} began at ${startTime} with every space occupied. Free a space, or cancel and refund it.`,
    }),
  },
  waitlist: {
    waitlist_offer: ({ zone, stay, expiryTime }) => ({
      title: 'A space opened up',
      body: `${zone}: ${stay}. The offer holds it for you until ${expiryTime}. Book it in Drayside.`,
    }),
    waitlist_expired: ({ zone, stay }) =>
      zone
        ? { title: 'Offer expired', body: `${zone}: ${stay}. The space is no longer held for you.` }
        : {
            title: 'No space opened up',
            body: `Your wait for ${stay} has ended. Try another zone or time.`,
          },
    auto_book_failed: ({ zone, stay, expiryTime }) => ({
      title: 'We could not book it for you',
      body: `${zone}: ${stay}. The space is held until ${expiryTime}, so you can still book it in Drayside.`,
    }),
  },
  refusals: {
    authentication_required: 'The card needs 3-D Secure, which Drayside does not support.',
    processor_error: 'The payment could not be processed.',
  },
  summarizeGroup: (bookingCount, firstStart) => `${bookingCount} bookings from ${firstStart}`,
  email: {
    formatOrderLine: (orderNo) => `Order number: ${orderNo}`,
    formatFooter: (portName, supportEmail) =>
      `Drayside, ${portName}\nAll times are port time. Choose your notices in the app's settings.\nQuestions: ${supportEmail}`,
    receiptLine: 'Your receipt is attached.',
  },
};
