import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Closure } from '@/contract/zones';
import { useLiftClosureMutation, useListClosuresQuery } from '@/src/api/zones';
import { AppText, Button, Card, QueryState, Section, Skeleton } from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { useDialog } from '@/src/providers/DialogProvider';
import { useToast } from '@/src/providers/ToastProvider';

function ClosureCard({ closure }: { closure: Closure }) {
  const { t } = useTranslation();
  const { formatStay } = useFormat();
  const isOffline = useIsOffline();
  const { showConfirm } = useDialog();
  const { showToast, showErrorToast } = useToast();
  const [liftClosure, { isLoading }] = useLiftClosureMutation();

  async function confirmLift() {
    const isConfirmed = await showConfirm({
      title: t('staffZones.closures.liftTitle'),
      message: t('staffZones.closures.liftMessage'),
      confirmLabel: t('staffZones.closures.lift'),
    });
    if (!isConfirmed) return;
    const { error } = await liftClosure({ params: { id: closure.id } });
    if (error) showErrorToast(error);
    else showToast(t('staffZones.closures.lifted'));
  }

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="row">
            {t('staffZones.closures.spaces', { count: closure.spaces })}
          </AppText>
          <AppText color="secondary">{closure.reason}</AppText>
        </View>
        <Button
          variant="outlined"
          label={t('staffZones.closures.lift')}
          accessibilityLabel={`${t('staffZones.closures.lift')}, ${closure.reason}`}
          isDisabled={isOffline}
          isLoading={isLoading}
          onPress={confirmLift}
        />
      </View>
      <AppText color="label">{formatStay(closure)}</AppText>
    </Card>
  );
}

export function ClosureSection({ zoneId }: { zoneId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListClosuresQuery({ params: { id: zoneId } });
  return (
    <Section title={t('staffZones.closures.title')}>
      <QueryState query={query} skeleton={<Skeleton className="h-20" />}>
        {({ items }) =>
          items.length === 0 ? (
            <AppText color="secondary">{t('staffZones.closures.empty')}</AppText>
          ) : (
            items.map((closure) => <ClosureCard key={closure.id} closure={closure} />)
          )
        }
      </QueryState>
      <Button
        variant="tinted"
        icon="construct-outline"
        label={t('staffZones.closures.add')}
        onPress={() => navigation.navigate('ZoneClosure', { zoneId })}
      />
    </Section>
  );
}
