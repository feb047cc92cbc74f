import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Terminal, TerminalStatus } from '@/contract/terminals';
import { AppText, Badge, type IconName } from '@/src/components/common';
import type { Tone } from '@/src/constants/colors';

export const STATUS_STYLES: Record<TerminalStatus | 'open', { tone: Tone; icon: IconName }> = {
  normal: { tone: 'success', icon: 'checkmark-circle-outline' },
  busy: { tone: 'warning', icon: 'hourglass-outline' },
  severe: { tone: 'danger', icon: 'warning-outline' },
  closed: { tone: 'neutral', icon: 'lock-closed-outline' },
  open: { tone: 'info', icon: 'lock-open-outline' },
};

interface TerminalHeadingProps {
  terminal: Terminal;
  title?: string;
}

export function TerminalHeading({ terminal, title = terminal.name }: TerminalHeadingProps) {
  const { t } = useTranslation();
  // With neither readings nor published hours, nothing is known about the gate.
  const status = terminal.status ?? (terminal.hours ? 'open' : null);
  return (
    <View className="flex-row flex-wrap items-start gap-x-3 gap-y-1">
      <AppText variant="title" className="grow basis-1/2">
        {title}
      </AppText>
      {status && <Badge {...STATUS_STYLES[status]} label={t(`terminals.status.${status}`)} />}
    </View>
  );
}
