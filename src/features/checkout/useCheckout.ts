import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  plateOverlapDetailsSchema,
  zoneFullDetailsSchema,
  type CheckoutResult,
} from '@/contract/checkout';
import type { ApiError } from '@/src/api/errors';
import { resolveStay, toRecurrence, useFullDatesText } from '@/src/features/parking';
import { usePaymentAttempt, usePaymentSelection } from '@/src/features/payments';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { usePort } from '@/src/hooks/usePort';
import { useUser } from '@/src/navigation/AccessGate';
import type { ScreenProps } from '@/src/navigation/routes';
import { useDialog } from '@/src/providers/DialogProvider';
import { useToast } from '@/src/providers/ToastProvider';
import { useAppDispatch } from '@/src/store/hooks';
import { parkingSearchChanged, type StayChoice } from '@/src/store/parkingSearchSlice';
import { createOpenBookingAction } from './openBooking';
import { useCheckoutQuote } from './useCheckoutQuote';
import { useTruckForm, type TruckInput } from './useTruckForm';

export type Checkout = ReturnType<typeof useCheckout>;

export function useCheckout({ route: { params }, navigation }: ScreenProps<'Checkout'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const { timeZone } = usePort();
  const { showConfirm } = useDialog();
  const { showToast } = useToast();
  const getFullDatesText = useFullDatesText();
  const [overlap, setOverlap] = useState<{ plate: string; orderNo: string }>();
  const { zoneId } = params;
  const skipDates = params.skipDates ? params.skipDates.split(',') : [];

  const form = useTruckForm(params, submitCheckout);
  const [mode, trucks] = useWatch({ control: form.control, name: ['mode', 'trucks'] });
  const isFleet = mode === 'fleet';
  const quote = useCheckoutQuote(params, isFleet ? Math.max(1, trucks.length) : 1);
  const selection = usePaymentSelection({
    totalCents: quote.current?.quote.totalCents,
    isRequest: quote.zoneQuery.currentData?.mode === 'approval',
  });
  const attempt = usePaymentAttempt({
    scope: `checkout:${zoneId}`,
    selection,
    onCompleted: openBooking,
    onError: showRefusal,
  });
  const isDirty = form.formState.isDirty || selection.isDirty;
  // A payment that has been sent finishes without this screen, so leaving discards nothing.
  const { allowLeave } = useDiscardGuard(isDirty && !attempt.isBusy);

  async function submitCheckout(truckInput: TruckInput): Promise<void> {
    setOverlap(undefined);
    await attempt.submitPayment({
      type: 'checkout',
      input: {
        ...truckInput,
        zoneId,
        start: params.start,
        end: params.end,
        recurrence: toRecurrence(params),
        skipDates,
        waitlistEntryId: quote.isClaim ? params.waitlistEntryId : undefined,
      },
    });
  }

  function openBooking({ bookings }: CheckoutResult): void {
    const [booking] = bookings;
    if (!booking) return;
    if (user.role === 'driver') dispatch(parkingSearchChanged({ lastPlate: booking.plate }));
    showToast(
      booking.status === 'pending_approval'
        ? t('checkout.requested')
        : t('checkout.booked', { count: bookings.length }),
    );
    allowLeave();
    navigation.dispatch(createOpenBookingAction(booking));
  }

  function changeStay(choice: StayChoice): void {
    const { start, end, freq, until } = resolveStay(choice, quote.now, timeZone);
    navigation.setParams({
      start,
      end,
      freq,
      until,
      skipDates: undefined,
      waitlistEntryId: undefined,
    });
    dispatch(parkingSearchChanged({ stayChoice: choice }));
  }

  function skipFullDates(fullDates: string[]): void {
    navigation.setParams({ skipDates: [...skipDates, ...fullDates].sort().join(',') });
  }

  function openWaitlistForm(): void {
    const { start, end } = quote.current?.occurrences[0] ?? params;
    const { equipment, power, plate } = form.getValues();
    allowLeave();
    navigation.replace('JoinWaitlist', { zoneId, start, end, equipment, power, plate });
  }

  async function offerWaitlist(): Promise<void> {
    const shouldJoin = await showConfirm({
      title: t('checkout.taken.title'),
      message: t('checkout.taken.message'),
      confirmLabel: t('waitlist.join.title'),
      cancelLabel: t('checkout.notNow'),
    });
    if (shouldJoin) openWaitlistForm();
  }

  async function offerOtherDates(fullDates: string[], count: number): Promise<void> {
    const shouldSkip = await showConfirm({
      title: getFullDatesText(fullDates),
      message: `${t('checkout.notCharged')} ${t('parking.otherDatesFree', { count })}`,
      confirmLabel: t('checkout.continueWithOthers', { count }),
      cancelLabel: t('checkout.notNow'),
    });
    if (shouldSkip) skipFullDates(fullDates);
  }

  /** Returns whether `error` was shown here. `PayButton` shows the others. */
  function showRefusal({ code, details }: ApiError): boolean {
    // The plate may be scrolled out of view, so `PayButton` reports this one too.
    if (code === 'plate_overlap') setOverlap(plateOverlapDetailsSchema.safeParse(details).data);
    if (code !== 'zone_full') return false;

    const fullDates = zoneFullDetailsSchema.safeParse(details).data?.fullDates ?? [];
    const freeDateCount = (quote.current?.occurrences.length ?? 0) - fullDates.length;
    if (fullDates.length > 0 && freeDateCount > 0) void offerOtherDates(fullDates, freeDateCount);
    else if (quote.truckCount === 1) void offerWaitlist();
    else showToast(t('checkout.taken.fleet'), 'danger');
    return true;
  }

  return {
    form,
    isFleet,
    /** Until a fleet order has a truck, its quote is for one. */
    hasTrucks: !isFleet || trucks.length > 0,
    quote,
    selection,
    attempt,
    overlap,
    skipDates,
    changeStay,
    skipFullDates,
    openWaitlistForm,
  };
}
