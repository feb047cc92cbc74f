import { useTranslation } from 'react-i18next';
import type { TerminalNotice } from '@/contract/terminals';
import { Banner } from '@/src/components/common';
import { useServerNow } from '@/src/hooks/useServerNow';
import { useSettings } from '@/src/hooks/useSettings';
import { useUpcomingTime } from './useUpcomingTime';

export function NoticeBanner({ notice }: { notice: TerminalNotice | null }) {
  const { t } = useTranslation();
  const { language } = useSettings();
  const formatUpcomingTime = useUpcomingTime();
  const now = useServerNow();
  // A cached notice can outlive its expiry.
  if (!notice || new Date(notice.expiresAt) <= now) return null;

  const text = language === 'es' && notice.textEs ? notice.textEs : notice.text;
  return (
    <Banner
      icon="megaphone-outline"
      message={text || t('terminals.overrideUntil', { time: formatUpcomingTime(notice.expiresAt) })}
    />
  );
}
