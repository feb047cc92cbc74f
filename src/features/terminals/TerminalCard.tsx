import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Terminal } from '@/contract/terminals';
import { AppText, Card, Divider, isStale, UpdateTime } from '@/src/components/common';
import { TONES, type ColorName } from '@/src/constants/colors';
import { useFormat } from '@/src/hooks/useFormat';
import { useServerNow } from '@/src/hooks/useServerNow';
import { NoticeBanner } from './NoticeBanner';
import { STATUS_STYLES, TerminalHeading } from './TerminalHeading';
import { useUpcomingTime } from './useUpcomingTime';

interface DurationProps {
  label: string;
  minutes: number | null;
  color: ColorName;
  isProminent?: boolean;
}

function Duration({ label, minutes, color, isProminent = false }: DurationProps) {
  const { formatMinutes } = useFormat();
  const prominentVariant = minutes === null ? 'heading' : 'figure';
  return (
    <View className={isProminent ? 'grow' : ''}>
      <AppText
        variant={isProminent ? prominentVariant : 'row'}
        color={minutes === null ? 'secondary' : color}
      >
        {formatMinutes(minutes)}
      </AppText>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
    </View>
  );
}

/** Once a cached opening or closing time has passed, the state of the gate is unknown. */
function omitOutdatedGateState(terminal: Terminal, now: Date): Terminal {
  const changesAt = terminal.opensAt ?? terminal.closesAt;
  if (changesAt === null || new Date(changesAt) > now) return terminal;
  return { ...terminal, status: null, hours: '', opensAt: null, closesAt: null };
}

interface TerminalCardProps {
  terminal: Terminal;
  /** Defaults to the terminal's name. */
  title?: string;
  onPress?: () => void;
}

export function TerminalCard({ terminal: fetchedTerminal, title, onPress }: TerminalCardProps) {
  const { t } = useTranslation();
  const formatUpcomingTime = useUpcomingTime();
  const now = useServerNow();
  const terminal = omitOutdatedGateState(fetchedTerminal, now);
  const { status, opensAt, closesAt, updatedAt } = terminal;
  const isCurrent = status !== 'closed' && updatedAt !== null && !isStale(updatedAt, now);
  const partColor = isCurrent ? 'foreground' : 'secondary';
  const totalColor = isCurrent && status ? TONES[STATUS_STYLES[status].tone].color : partColor;

  return (
    <Card onPress={onPress}>
      <TerminalHeading terminal={terminal} title={title} />
      <View className="flex-row flex-wrap items-end gap-x-4 gap-y-2 pb-1">
        {status === 'closed' ? (
          <AppText variant="heading" className="grow basis-28 self-center">
            {opensAt
              ? t('terminals.opens', { time: formatUpcomingTime(opensAt) })
              : t('terminals.noOpening')}
          </AppText>
        ) : (
          <Duration
            isProminent
            label={t('terminals.total')}
            minutes={terminal.totalMin}
            color={totalColor}
          />
        )}
        <View className="shrink flex-row flex-wrap gap-x-4">
          <Duration
            label={t('terminals.wait')}
            minutes={terminal.pregateWaitMin}
            color={partColor}
          />
          <Duration label={t('terminals.turn')} minutes={terminal.turnTimeMin} color={partColor} />
        </View>
      </View>
      <NoticeBanner notice={terminal.notice} />
      {(updatedAt !== null || closesAt !== null) && (
        <>
          {!terminal.notice && <Divider />}
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 pt-0.5">
            <UpdateTime observedAt={updatedAt} />
            {closesAt !== null && (
              <AppText variant="caption" color="secondary">
                {t('terminals.closes', { time: formatUpcomingTime(closesAt) })}
              </AppText>
            )}
          </View>
        </>
      )}
    </Card>
  );
}
