import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WaitlistEntry, WaitlistStatus } from '@/contract/waitlist';
import { useLeaveWaitlistMutation } from '@/src/api/waitlist';
import { Badge, Button, Card, type IconName } from '@/src/components/common';
import type { Tone } from '@/src/constants/colors';
import { useFormat } from '@/src/hooks/useFormat';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { useDialog } from '@/src/providers/DialogProvider';
import { useToast } from '@/src/providers/ToastProvider';
import { EntryCriteria } from './EntryCriteria';
import { getEntryStatus } from './entryStatus';
import { IconLine } from './IconLine';
import { OfferCountdown } from './OfferCountdown';
import { useOpenOffer } from './useOpenOffer';

const STATUS_BADGES: Record<Exclude<WaitlistStatus, 'offered'>, { icon: IconName; tone: Tone }> = {
  waiting: { icon: 'people-outline', tone: 'info' },
  claimed: { icon: 'checkmark-circle-outline', tone: 'success' },
  expired: { icon: 'time-outline', tone: 'neutral' },
  left: { icon: 'exit-outline', tone: 'neutral' },
};

function LeaveButton({ entry }: { entry: WaitlistEntry }) {
  const { t } = useTranslation();
  const { showConfirm } = useDialog();
  const { showErrorToast } = useToast();
  const isOffline = useIsOffline();
  const [leaveWaitlist, { isLoading }] = useLeaveWaitlistMutation();

  async function confirmLeave() {
    const isConfirmed = await showConfirm({
      title: t('waitlist.leave.title'),
      message: t(entry.status === 'offered' ? 'waitlist.leave.offered' : 'waitlist.leave.waiting'),
      confirmLabel: t('waitlist.leave.action'),
      cancelLabel: t('waitlist.leave.cancel'),
      isDestructive: true,
    });
    if (isConfirmed)
      await leaveWaitlist({ params: { id: entry.id } })
        .unwrap()
        .catch(showErrorToast);
  }

  return (
    <Button
      variant="outlined"
      className="grow"
      label={t('waitlist.leave.action')}
      isDisabled={isOffline}
      isLoading={isLoading}
      onPress={confirmLeave}
    />
  );
}

export function EntryCard({ entry, now }: { entry: WaitlistEntry; now: Date }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCents } = useFormat();
  const openOffer = useOpenOffer();
  const status = getEntryStatus(entry, now);
  const { autoBook, bookingId } = entry;

  return (
    <Card testID="waitlist-entry" isHighlighted={status === 'offered'}>
      {status === 'offered' ? (
        <OfferCountdown entry={entry} now={now} />
      ) : (
        <Badge
          {...STATUS_BADGES[status]}
          label={t(`waitlist.statuses.${status}`, { position: entry.position ?? '' })}
        />
      )}
      <EntryCriteria zoneName={entry.offeredZoneName ?? entry.zoneName} criteria={entry} />
      {status === 'waiting' && autoBook && (
        <IconLine
          icon="flash-outline"
          text={t('waitlist.autoBook.summary', {
            plate: autoBook.plate,
            limit: formatCents(autoBook.maxTotalCents),
          })}
        />
      )}
      {(status === 'waiting' || status === 'offered') && (
        <View className="flex-row flex-wrap gap-2 pt-1">
          <LeaveButton entry={entry} />
          {status === 'offered' && (
            <Button
              className="grow-[2]"
              label={t('waitlist.offer.claim')}
              onPress={() => openOffer(entry)}
            />
          )}
        </View>
      )}
      {status === 'claimed' && bookingId !== null && (
        <Button
          variant="tinted"
          className="pt-1"
          label={t('common.viewBooking')}
          onPress={() => navigation.navigate('BookingDetail', { bookingId })}
        />
      )}
    </Card>
  );
}
