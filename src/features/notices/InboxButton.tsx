import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGetInboxSummaryQuery } from '@/src/api/notices';
import { IconButton } from '@/src/components/common';
import { useSession } from '@/src/hooks/useSession';

/** A header bell with the unread count. Renders nothing for a guest. */
export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const { currentData: summary } = useGetInboxSummaryQuery(undefined, { skip: !isSignedIn });

  if (!isSignedIn) return null;
  return (
    <IconButton
      icon="notifications-outline"
      label={t('notices.title')}
      badgeCount={summary?.unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
