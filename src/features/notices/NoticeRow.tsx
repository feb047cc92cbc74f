import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Notice } from '@/contract/notices';
import { AppText, Icon } from '@/src/components/common';
import { TONES } from '@/src/constants/colors';
import { useFormat } from '@/src/hooks/useFormat';
import { useTheme } from '@/src/providers/ThemeProvider';
import { getNoticeAppearance } from './noticeAppearance';

interface NoticeRowProps {
  notice: Notice;
  now: Date;
  onPress: () => void;
}

export function NoticeRow({ notice, now, onPress }: NoticeRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAge } = useFormat();
  const { icon, tone } = getNoticeAppearance(notice.kind);
  const { color, tint } = TONES[tone];
  const isUnread = notice.readAt === null;

  return (
    <Pressable
      role="button"
      className={`flex-row gap-3 p-4 active:bg-muted ${isUnread ? 'bg-primary-tint' : 'bg-background'}`}
      onPress={onPress}
    >
      <View
        className="h-11 w-11 items-center justify-center rounded-full"
        style={{ backgroundColor: colors[isUnread ? 'background' : tint] }}
      >
        <Icon name={icon} size={22} color={color} />
      </View>
      <View className="flex-1 gap-1">
        <AppText variant="row">{notice.title}</AppText>
        <AppText color="label">{notice.body}</AppText>
        <View className="flex-row flex-wrap items-center gap-x-2">
          {isUnread && (
            <AppText variant="captionStrong" color="primary">
              {t('notices.unread')}
            </AppText>
          )}
          <AppText variant="caption" color="secondary">
            {formatAge(notice.createdAt, now)}
          </AppText>
        </View>
      </View>
    </Pressable>
  );
}
