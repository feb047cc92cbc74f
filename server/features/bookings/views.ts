import type { Booking } from '@/contract/bookings';
import type { BookingRecord } from './queries';
import { isPublicStatus } from './statusRules';

export function toBooking(record: BookingRecord): Booking {
  const { status } = record;
  if (!isPublicStatus(status))
    throw new Error(`Booking ${record.id} has internal status ${status}`);
  return {
    id: record.id,
    orderNo: record.orderNo,
    userId: record.userId,
    zoneId: record.zoneId,
    zoneName: record.zoneName,
    zoneLat: record.zoneLat,
    zoneLon: record.zoneLon,
    spaceNo: record.spaceNo?.toString() ?? null,
    plate: record.plate,
    equipment: record.equipment,
    power: record.power,
    start: record.start.toISOString(),
    end: record.end.toISOString(),
    recurrence: record.recurrence,
    seriesId: record.seriesId,
    status,
    hourlyRateCents: record.hourlyRateCents,
    dailyCapCents: record.dailyCapCents,
    taxRatePercent: record.taxRatePercent,
    subtotalCents: record.subtotalCents,
    taxCents: record.taxCents,
    totalCents: record.totalCents,
    paymentId: record.paymentId,
    owedCents: record.owedCents,
    needsPaymentMethod: status === 'pending_approval' && record.needsPaymentMethod,
    rejectReason: record.rejectReason,
    cancelDeadline: record.cancelDeadline.toISOString(),
    driverName: record.driverName,
    reference: record.reference,
    extendsBookingId: record.extendsBookingId,
    checkedInAt: record.checkedInAt?.toISOString() ?? null,
    checkedOutAt: record.checkedOutAt?.toISOString() ?? null,
    createdAt: record.createdAt.toISOString(),
  };
}
