import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Terminal } from '@/contract/terminals';
import { useListTerminalsQuery } from '@/src/api/terminals';
import { Button, Card, EmptyState, QueryList, Screen, UpdateTime } from '@/src/components/common';
import { usePolling } from '@/src/hooks/usePolling';
import type { ScreenProps } from '@/src/navigation/routes';
import { NoticeBanner } from '../NoticeBanner';
import { TerminalHeading } from '../TerminalHeading';

function StaffTerminalCard({ terminal }: { terminal: Terminal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { terminalId: terminal.id };
  const noticeLabel = t(`staffTerminals.notice.${terminal.notice ? 'edit' : 'post'}`);
  return (
    <Card>
      <TerminalHeading terminal={terminal} />
      <UpdateTime observedAt={terminal.updatedAt} />
      <NoticeBanner notice={terminal.notice} />
      <View className="flex-row flex-wrap gap-2 pt-1">
        <Button
          variant="outlined"
          className="min-w-[40%] grow"
          label={t('staffTerminals.edit')}
          accessibilityLabel={`${t('staffTerminals.edit')}, ${terminal.name}`}
          onPress={() => navigation.navigate('TerminalEditor', params)}
        />
        <Button
          variant="tinted"
          className="min-w-[55%] grow"
          label={noticeLabel}
          accessibilityLabel={`${noticeLabel}, ${terminal.name}`}
          onPress={() => navigation.navigate('TerminalNotice', params)}
        />
      </View>
    </Card>
  );
}

export function StaffTerminalsScreen({ navigation }: ScreenProps<'StaffTerminals'>) {
  const { t } = useTranslation();
  const query = useListTerminalsQuery();
  usePolling(query);
  return (
    <Screen
      title={t('staffTerminals.title')}
      fetchedAt={query.fulfilledTimeStamp}
      footer={
        <Button
          icon="add"
          label={t('staffTerminals.add')}
          onPress={() => navigation.navigate('TerminalEditor')}
        />
      }
    >
      <QueryList
        query={query}
        getKey={(terminal) => terminal.id}
        renderItem={(terminal) => <StaffTerminalCard terminal={terminal} />}
        empty={
          <EmptyState
            icon="cube-outline"
            title={t('terminals.empty.title')}
            description={t('staffTerminals.empty')}
          />
        }
      />
    </Screen>
  );
}
