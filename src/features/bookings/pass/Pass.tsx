import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { Booking } from '@/contract/bookings';
import { AppText, Card, Icon } from '@/src/components/common';
import { SINGLE_LINE_MAX_FONT_SCALE } from '@/src/constants/typography';
import { useFormat } from '@/src/hooks/useFormat';
import { useTheme } from '@/src/providers/ThemeProvider';
import { isPassValid } from '../bookingRules';
import { BookingStatusBadge } from '../BookingStatusBadge';
import { useBookingText } from '../useBookingText';

interface PassProps {
  booking: Booking;
  now: Date;
}

function PassLabel({ children }: { children: ReactNode }) {
  return (
    <AppText variant="captionStrong" color="secondary">
      {children}
    </AppText>
  );
}

/** Only a valid pass has the primary color, so an attendant can tell one from a distance. */
function PassHeader({ booking, now }: PassProps) {
  const { t } = useTranslation();
  const isValid = isPassValid(booking, now);
  const hasStarted = now >= new Date(booking.start);
  const color = isValid ? 'onPrimary' : 'label';
  return (
    <View className={`flex-row items-center gap-4 p-4 ${isValid ? 'bg-primary' : 'bg-muted'}`}>
      <View className="flex-1 gap-0.5">
        <AppText role="heading" aria-level={2} variant="heading" color={color}>
          {booking.zoneName}
        </AppText>
        {isValid && booking.spaceNo === null && (
          <AppText color={color}>
            {t(`bookings.pass.${hasStarted ? 'spaceAtGate' : 'spaceAtStart'}`)}
          </AppText>
        )}
      </View>
      {booking.spaceNo !== null && (
        <View accessible testID="space-number" className="items-end">
          <AppText variant="captionStrong" color={color}>
            {t('bookings.pass.space')}
          </AppText>
          <AppText
            variant="display"
            color={color}
            maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
          >
            {booking.spaceNo}
          </AppText>
        </View>
      )}
    </View>
  );
}

function PassTime({ label, at, className }: { label: string; at: string; className: string }) {
  const { formatInstant } = useFormat();
  return (
    <View accessible className={`flex-1 ${className}`}>
      <PassLabel>{label}</PassLabel>
      <AppText variant="figure" maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}>
        {formatInstant(at, 'time')}
      </AppText>
      <AppText variant="bodyStrong" color="label">
        {formatInstant(at, 'date')}
      </AppText>
    </View>
  );
}

// iOS draws a dashed border only when all four sides have one.
function DashedDivider() {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={2}>
      <Line x1={0} y1={1} x2="100%" y2={1} stroke={colors.outline} strokeDasharray="6 5" />
    </Svg>
  );
}

export function Pass({ booking, now }: PassProps) {
  const { t } = useTranslation();
  const { describeEquipment, describeLoad, describeSeries } = useBookingText();
  const loadText = describeLoad(booking);
  return (
    <Card testID="pass" isPadded={false} isHighlighted={isPassValid(booking, now)}>
      <PassHeader booking={booking} now={now} />
      <View className="gap-4 p-4">
        <View>
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <PassLabel>{t('bookings.pass.plate')}</PassLabel>
            <BookingStatusBadge status={booking.status} />
          </View>
          <AppText variant="display" adjustsFontSizeToFit numberOfLines={1}>
            {booking.plate}
          </AppText>
          <AppText color="label">{describeEquipment(booking)}</AppText>
          {loadText ? <AppText color="label">{loadText}</AppText> : null}
        </View>
        <View className="flex-row items-center gap-2">
          <PassTime label={t('parking.stay.arrive')} at={booking.start} className="items-start" />
          <Icon name="arrow-forward" color="hint" />
          <PassTime label={t('parking.stay.depart')} at={booking.end} className="items-end" />
        </View>
        {booking.recurrence && (
          <View className="flex-row items-center gap-2">
            <Icon name="repeat" size={18} color="secondary" />
            <AppText color="label" className="flex-1">
              {describeSeries(booking)}
            </AppText>
          </View>
        )}
      </View>
      <DashedDivider />
      <View
        accessible
        className="flex-row flex-wrap items-center justify-between gap-x-4 px-4 py-3"
      >
        <PassLabel>{t('bookings.pass.order')}</PassLabel>
        <AppText selectable variant="figure">
          {booking.orderNo}
        </AppText>
      </View>
    </Card>
  );
}
