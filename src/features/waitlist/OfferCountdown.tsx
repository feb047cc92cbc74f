import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MINUTE_MS } from '@/contract/rules/portTime';
import { OFFER_MINUTES, type WaitlistEntry } from '@/contract/waitlist';
import { AppText, Icon } from '@/src/components/common';
import { TONES } from '@/src/constants/colors';
import { useFormat } from '@/src/hooks/useFormat';
import { useTheme } from '@/src/providers/ThemeProvider';

const OFFER_MS = OFFER_MINUTES * MINUTE_MS;
const WARNING_THRESHOLD_MS = 3 * MINUTE_MS;

interface OfferCountdownProps {
  entry: WaitlistEntry;
  now: Date;
  /** Names the zone and shows a chevron, for a countdown that opens the offer. */
  isLink?: boolean;
}

export function OfferCountdown({ entry, now, isLink = false }: OfferCountdownProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatCountdown, formatInstant } = useFormat();
  if (!entry.offerExpiresAt) return null;

  const remainingMs = Math.min(OFFER_MS, Date.parse(entry.offerExpiresAt) - now.getTime());
  const { color, tint } = TONES[remainingMs <= WARNING_THRESHOLD_MS ? 'warning' : 'success'];
  return (
    <View className="overflow-hidden rounded-control" style={{ backgroundColor: colors[tint] }}>
      <View className="flex-row items-center gap-2 px-3 py-1.5">
        <View className="flex-1">
          <AppText variant="bodyStrong" color={color}>
            {t('waitlist.offer.held')}
          </AppText>
          <AppText variant="caption" color="label">
            {isLink
              ? entry.offeredZoneName
              : t('waitlist.offer.deadline', { time: formatInstant(entry.offerExpiresAt, 'time') })}
          </AppText>
        </View>
        <View className="items-end">
          <AppText
            role="timer"
            variant="figure"
            color={color}
            style={{ fontVariant: ['tabular-nums'] }}
          >
            {formatCountdown(remainingMs)}
          </AppText>
          <AppText variant="small" color={color} className="-mt-1">
            {t('waitlist.offer.remaining')}
          </AppText>
        </View>
        {isLink && <Icon name="chevron-forward" size={18} color={color} />}
      </View>
      <View
        className="h-1"
        style={{ width: `${(100 * remainingMs) / OFFER_MS}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
