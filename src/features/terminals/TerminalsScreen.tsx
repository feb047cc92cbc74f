import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useListTerminalsQuery } from '@/src/api/terminals';
import { EmptyState, PortTimeNote, QueryList, Screen } from '@/src/components/common';
import { InboxButton } from '@/src/features/notices';
import { usePolling } from '@/src/hooks/usePolling';
import { useSession } from '@/src/hooks/useSession';
import { TerminalCard } from './TerminalCard';

export function TerminalsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const query = useListTerminalsQuery();
  usePolling(query);
  const addAction = {
    label: t('staffTerminals.add'),
    onPress: () => navigation.navigate('TerminalEditor'),
  };

  return (
    <Screen
      title={t('shell.tabs.Terminals')}
      actions={<InboxButton />}
      fetchedAt={query.fulfilledTimeStamp}
    >
      <QueryList
        query={query}
        getKey={(terminal) => terminal.id}
        renderItem={(terminal) => (
          <TerminalCard
            terminal={terminal}
            onPress={() => navigation.navigate('TerminalDetail', { terminalId: terminal.id })}
          />
        )}
        empty={
          <EmptyState
            icon="cube-outline"
            title={t('terminals.empty.title')}
            description={t('terminals.empty.description')}
            action={user?.role === 'staff' ? addAction : undefined}
          />
        }
        footer={<PortTimeNote />}
      />
    </Screen>
  );
}
