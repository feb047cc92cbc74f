import { addHours } from 'date-fns/addHours';
import { useState } from 'react';
import type { Booking } from '@/contract/bookings';
import type { FieldErrorCode } from '@/contract/errors';
import { toInstant, toPortDate, toPortTime } from '@/contract/rules/portTime';
import { validateStayLength } from '@/contract/rules/stay';
import { usePort } from '@/src/hooks/usePort';

export const EXTRA_HOUR_CHOICES = ['1', '2', '4', '8', '24'] as const;

type EndChoice = (typeof EXTRA_HOUR_CHOICES)[number] | 'custom';

export type NewEnd = ReturnType<typeof useNewEnd>;

function validateNewEnd(booking: Booking, end: Date): FieldErrorCode | undefined {
  if (end <= new Date(booking.end)) return 'end_not_later';
  return validateStayLength({ start: new Date(booking.start), end })?.end;
}

/** The end that an extension asks for: some hours past the current end, or a chosen time. */
export function useNewEnd(booking: Booking) {
  const { timeZone } = usePort();
  const [extraHours, setExtraHours] = useState<Exclude<EndChoice, 'custom'>>('1');
  const [customEnd, setCustomEnd] = useState<Date>();
  const end = customEnd ?? addHours(booking.end, Number(extraHours));
  const choice: EndChoice = customEnd ? 'custom' : extraHours;
  const date = toPortDate(end, timeZone);
  const time = toPortTime(end, timeZone);

  function setChoice(value: EndChoice) {
    setCustomEnd(value === 'custom' ? end : undefined);
    if (value !== 'custom') setExtraHours(value);
  }

  return {
    end,
    errorCode: validateNewEnd(booking, end),
    choice,
    date,
    time,
    minDate: toPortDate(new Date(booking.end), timeZone),
    setChoice,
    setDate: (value: string) => setCustomEnd(toInstant(value, time, timeZone)),
    setTime: (value: string) => setCustomEnd(toInstant(date, value, timeZone)),
  };
}
