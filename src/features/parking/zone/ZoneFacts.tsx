import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Zone } from '@/contract/zones';
import { AppText, Badge, DetailRow, Icon, Section } from '@/src/components/common';
import { useFormat } from '@/src/hooks/useFormat';
import { useSettings } from '@/src/hooks/useSettings';
import { AMENITY_ICONS } from '../amenityIcons';

function Amenities({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  return (
    <Section title={t('parking.zone.amenities')}>
      <View className="flex-row flex-wrap gap-y-3">
        {zone.amenities.map((amenity) => (
          <View key={amenity} className="w-1/2 flex-row items-center gap-2 pr-2">
            <Icon name={AMENITY_ICONS[amenity]} color="primary" />
            <AppText className="flex-1">{t(`parking.amenities.${amenity}`)}</AppText>
          </View>
        ))}
        {zone.amenities.length === 0 && (
          <AppText color="secondary">{t('parking.zone.noAmenities')}</AppText>
        )}
      </View>
    </Section>
  );
}

function Rules({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const { language } = useSettings();
  const text = language === 'es' && zone.rulesEs ? zone.rulesEs : zone.rules;
  const rules = text.split('\n').filter((line) => line.trim());
  return (
    <Section title={t('parking.zone.rules')}>
      <View className="gap-2">
        {rules.map((rule, index) => (
          <View key={index} className="flex-row gap-2.5">
            <AppText aria-hidden color="secondary">
              •
            </AppText>
            <AppText className="flex-1">{rule.trim()}</AppText>
          </View>
        ))}
        {rules.length === 0 && <AppText color="secondary">{t('parking.zone.noRules')}</AppText>}
      </View>
    </Section>
  );
}

/** The sections of a zone that do not depend on the stay. */
export function ZoneFacts({ zone }: { zone: Zone }) {
  const { t } = useTranslation();
  const { formatCents } = useFormat();
  return (
    <>
      <Amenities zone={zone} />
      <Section title={t('truck.equipmentLabel')}>
        <View className="flex-row flex-wrap gap-2">
          {zone.sizes.map((size) => (
            <Badge key={size} icon="checkmark" label={t(`truck.equipment.${size}`)} />
          ))}
        </View>
      </Section>
      <Section title={t('truck.powerLabel')}>
        <View className="flex-row flex-wrap gap-2">
          {zone.power.map((power) => (
            <Badge
              key={power}
              icon={power === 'none' ? 'flash-off-outline' : 'flash-outline'}
              label={t(`truck.power.${power}`)}
            />
          ))}
        </View>
      </Section>
      <Section title={t('parking.zone.rates')}>
        <View className="gap-2">
          <DetailRow
            label={t('parking.zone.hourlyRate')}
            value={formatCents(zone.hourlyRateCents)}
          />
          <DetailRow label={t('parking.zone.dailyCap')} value={formatCents(zone.dailyCapCents)} />
        </View>
      </Section>
      <Section title={t('parking.zone.cancellation')}>
        <AppText>
          {zone.cancelWindowHours === 0
            ? t('parking.zone.cancelUntilStart')
            : t('parking.zone.cancelWindow', { count: zone.cancelWindowHours })}
        </AppText>
      </Section>
      <Rules zone={zone} />
    </>
  );
}
