import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getNextMovement, isBerthed } from '@/contract/rules/vessels';
import type { Vessel } from '@/contract/vessels';
import { AppText, Badge, Icon } from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';

interface MovementProps {
  label: string;
  instant: string | null;
  isNext: boolean;
}

function Movement({ label, instant, isNext }: MovementProps) {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const isEmphasized = isNext && instant !== null;
  return (
    <View className="flex-1">
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <AppText
        variant={isEmphasized ? 'bodyStrong' : 'body'}
        color={isEmphasized ? 'primary' : 'label'}
      >
        {instant ? formatInstant(instant, 'dateTime') : t('common.noData')}
      </AppText>
    </View>
  );
}

interface VesselRowProps {
  vessel: Vessel;
  now: Date;
  showsPhase: boolean;
}

export function VesselRow({ vessel, now, showsPhase }: VesselRowProps) {
  const { t } = useTranslation();
  const { name, voyage, terminalName, berth, phase } = vessel;
  const nextMovement = getNextMovement(vessel);
  const isOverdue = nextMovement !== null && new Date(nextMovement) < now;
  const arrivedAt = isBerthed(vessel) ? vessel.ata : null;

  return (
    <View accessible className="gap-1.5 px-4 py-3.5">
      <View className="flex-row flex-wrap items-start gap-x-2 gap-y-1">
        <View className="grow basis-1/2">
          <AppText variant="title">{name}</AppText>
          {voyage !== '' && (
            <AppText variant="caption" color="secondary">
              {t('vessels.voyage', { voyage })}
            </AppText>
          )}
        </View>
        {showsPhase && (
          <Badge tone="info" icon="boat-outline" label={t(`vessels.phase.${phase}`)} />
        )}
        {isOverdue && <Badge tone="warning" icon="time-outline" label={t('vessels.overdue')} />}
      </View>
      <View className="flex-row items-center gap-1">
        <Icon name="location-outline" size={16} color="secondary" />
        <AppText color="label" className="flex-1">
          {terminalName} · {berth ? t('vessels.berth', { berth }) : t('vessels.noBerth')}
        </AppText>
      </View>
      <View className="flex-row gap-3 pt-0.5">
        <Movement
          label={t(arrivedAt ? 'vessels.arrived' : 'vessels.eta')}
          instant={arrivedAt ?? vessel.eta}
          isNext={!isBerthed(vessel)}
        />
        <Movement label={t('vessels.etd')} instant={vessel.etd} isNext={isBerthed(vessel)} />
      </View>
    </View>
  );
}
