import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Approval } from '@/contract/lot';
import { HOUR_MS } from '@/contract/rules/portTime';
import { AppText, Badge, Button, Card, ControlRow, DetailRow } from '@/src/components/common';
import { useBookingText } from '@/src/features/bookings';
import { useFormat } from '@/src/hooks/useFormat';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { useApproval } from './useApproval';

const URGENT_WITHIN_MS = 3 * HOUR_MS;

function ApprovalBadges({ approval, now }: { approval: Approval; now: Date }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const remainingMs = Date.parse(approval.start) - now.getTime();
  const isUrgent = remainingMs <= URGENT_WITHIN_MS;
  const duration = formatDuration(isUrgent ? remainingMs : remainingMs - (remainingMs % HOUR_MS));
  return (
    <View className="flex-row flex-wrap gap-2">
      <Badge
        tone={isUrgent ? 'warning' : 'neutral'}
        icon="time-outline"
        label={t('approvals.startsIn', { duration })}
      />
      {approval.plates.length > 1 && (
        <Badge
          tone="info"
          icon="people-outline"
          label={t('approvals.trucks', { count: approval.plates.length })}
        />
      )}
      {approval.recurrence && (
        <Badge
          tone="info"
          icon="repeat"
          label={t('approvals.stays', { count: approval.bookingCount })}
        />
      )}
      {approval.extendsBookingId !== null && (
        <Badge tone="info" icon="add-circle-outline" label={t('bookings.badges.extension')} />
      )}
      {approval.needsPaymentMethod && (
        <Badge tone="danger" icon="card-outline" label={t('approvals.needsMethod')} />
      )}
    </View>
  );
}

interface ApprovalCardProps {
  approval: Approval;
  now: Date;
  onReject: () => void;
}

export function ApprovalCard({ approval, now, onReject }: ApprovalCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatStay, formatCents } = useFormat();
  const { describeEquipment, describeSeries } = useBookingText();
  const isOffline = useIsOffline();
  const { approveRequest, isApproving } = useApproval(approval);
  const { bookingId, user, orderNo, plates } = approval;

  const decisionButtons = (
    <ControlRow>
      <Button
        variant="danger"
        label={t('approvals.reject')}
        accessibilityLabel={`${t('approvals.reject')}, ${user.name}, ${orderNo}`}
        isDisabled={isOffline || isApproving}
        onPress={onReject}
      />
      <Button
        label={t('approvals.approve')}
        accessibilityLabel={`${t('approvals.approve')}, ${user.name}, ${orderNo}`}
        isDisabled={isOffline}
        isLoading={isApproving}
        onPress={approveRequest}
      />
    </ControlRow>
  );

  return (
    <Card
      testID="approval-card"
      footer={decisionButtons}
      onPress={() => navigation.navigate('StaffBooking', { bookingId })}
    >
      <ApprovalBadges approval={approval} now={now} />
      <View>
        <AppText variant="title">{user.name}</AppText>
        {user.company ? <AppText color="secondary">{user.company}</AppText> : null}
      </View>
      <View>
        <AppText variant="bodyStrong">{formatStay(approval)}</AppText>
        {approval.recurrence && <AppText color="label">{describeSeries(approval)}</AppText>}
      </View>
      <View className="gap-1">
        <DetailRow label={t('lot.zone')} value={approval.zoneName} />
        <DetailRow
          label={t('truck.equipmentLabel')}
          value={describeEquipment(approval, approval.equipmentSizes)}
        />
        <DetailRow
          label={t('approvals.plates', { count: plates.length })}
          value={plates.join(', ')}
        />
        <DetailRow label={t('bookings.pass.order')} value={orderNo} />
        <DetailRow
          label={t('bookings.price.total')}
          value={formatCents(approval.requestTotalCents)}
        />
      </View>
    </Card>
  );
}
