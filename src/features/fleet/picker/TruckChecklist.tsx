import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RosterTruck } from '@/contract/fleet';
import type { EquipmentSize } from '@/contract/primitives';
import { MAX_FLEET_TRUCKS } from '@/contract/zones';
import {
  AppText,
  Banner,
  Button,
  ControlRow,
  EmptyState,
  SearchField,
} from '@/src/components/common';
import { searchTrucks } from '../search';
import { deselectTrucks, includesPlate, selectTrucks, type FleetTruck } from './selection';
import { TruckOption } from './TruckOption';

// A sheet's content is not virtualized.
const MAX_RENDERED_TRUCKS = 60;

interface TruckChecklistProps {
  trucks: RosterTruck[];
  sizes: readonly EquipmentSize[];
  selection: FleetTruck[];
  onChange: (selection: FleetTruck[]) => void;
  onDone: () => void;
}

export function TruckChecklist({
  trucks,
  sizes,
  selection,
  onChange,
  onDone,
}: TruckChecklistProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const fitsZone = ({ equipment }: RosterTruck) => sizes.includes(equipment);
  const isSelected = ({ plate }: RosterTruck) => includesPlate(selection, plate);

  const matches = searchTrucks(trucks, search);
  const fittingMatches = matches.filter(fitsZone);
  const renderedTrucks = [...fittingMatches, ...matches.filter((truck) => !fitsZone(truck))].slice(
    0,
    MAX_RENDERED_TRUCKS,
  );
  const isLimitReached = selection.length >= MAX_FLEET_TRUCKS;
  const canSelectMore = !isLimitReached && !fittingMatches.every(isSelected);
  const offersClear = !canSelectMore && matches.some(isSelected);

  return (
    <View className="gap-3">
      <SearchField label={t('fleet.trucks.search')} value={search} onChange={setSearch} />
      <ControlRow>
        <Button
          variant="outlined"
          label={t(offersClear ? 'fleet.picker.clear' : 'fleet.picker.selectAll')}
          isDisabled={!offersClear && !canSelectMore}
          onPress={() =>
            onChange(
              offersClear
                ? deselectTrucks(selection, matches)
                : selectTrucks(selection, fittingMatches),
            )
          }
        />
        <Button label={t('fleet.picker.done', { count: selection.length })} onPress={onDone} />
      </ControlRow>
      {isLimitReached && (
        <Banner message={t('fleet.picker.limitReached', { max: MAX_FLEET_TRUCKS })} />
      )}
      <View>
        {renderedTrucks.map((truck) => (
          <TruckOption
            key={truck.id}
            truck={truck}
            isSelected={isSelected(truck)}
            fitsZone={fitsZone(truck)}
            isLimitReached={isLimitReached}
            onToggle={() =>
              onChange((isSelected(truck) ? deselectTrucks : selectTrucks)(selection, [truck]))
            }
          />
        ))}
        {matches.length === 0 && <EmptyState icon="search-outline" title={t('fleet.noMatches')} />}
      </View>
      {matches.length > renderedTrucks.length && (
        <AppText variant="caption" color="secondary" className="text-center">
          {t('fleet.picker.moreTrucks', { count: matches.length - renderedTrucks.length })}
        </AppText>
      )}
    </View>
  );
}
