import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RosterDriver, RosterTruck } from '@/contract/fleet';
import { useGetRosterQuery } from '@/src/api/fleet';
import { Button, MenuRow, Screen, UnderlineTabs } from '@/src/components/common';
import { useIsOffline } from '@/src/hooks/useIsOffline';
import { useToast } from '@/src/providers/ToastProvider';
import { describeTruck } from '../describeTruck';
import { DriverSheet } from '../editors/DriverSheet';
import { TruckSheet } from '../editors/TruckSheet';
import { searchDrivers, searchTrucks } from '../search';
import { DriverRow } from './DriverRow';
import { RosterList, type RosterTab } from './RosterList';
import { useEditor } from './useEditor';

const TABS: RosterTab[] = ['trucks', 'drivers'];

export function FleetRosterScreen() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const isOffline = useIsOffline();
  const query = useGetRosterQuery();
  const roster = query.currentData;
  const [tab, setTab] = useState<RosterTab>('trucks');
  const truckEditor = useEditor<RosterTruck>();
  const driverEditor = useEditor<RosterDriver>();
  const tabEditor = tab === 'trucks' ? truckEditor : driverEditor;

  return (
    <Screen
      title={t('fleet.title')}
      fetchedAt={query.fulfilledTimeStamp}
      footer={
        <Button
          icon="add"
          label={t(`fleet.${tab}.add`)}
          isDisabled={isOffline}
          onPress={() => tabEditor.openEditor()}
        />
      }
    >
      <UnderlineTabs
        label={t('fleet.title')}
        options={TABS.map((value) => ({
          value,
          label: t(`fleet.${value}.label`),
          count: roster?.[value].length,
        }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'trucks' && (
        <RosterList
          tab={tab}
          query={query}
          items={roster?.trucks}
          searchItems={searchTrucks}
          renderItem={(truck) => (
            <MenuRow
              label={truck.plate}
              description={describeTruck(t, truck)}
              onPress={() => truckEditor.openEditor(truck)}
            />
          )}
        />
      )}
      {tab === 'drivers' && (
        <RosterList
          tab={tab}
          query={query}
          items={roster?.drivers}
          searchItems={searchDrivers}
          renderItem={(driver) => (
            <DriverRow driver={driver} onPress={() => driverEditor.openEditor(driver)} />
          )}
        />
      )}
      <TruckSheet
        key={`truck:${truckEditor.formKey}`}
        truck={truckEditor.item}
        drivers={roster?.drivers ?? []}
        isOpen={truckEditor.isOpen}
        onClose={truckEditor.closeEditor}
        onSaved={({ plate }) => showToast(t('fleet.saved', { name: plate }))}
      />
      <DriverSheet
        key={`driver:${driverEditor.formKey}`}
        driver={driverEditor.item}
        isOpen={driverEditor.isOpen}
        onClose={driverEditor.closeEditor}
        onSaved={({ name }) => showToast(t('fleet.saved', { name }))}
      />
    </Screen>
  );
}
