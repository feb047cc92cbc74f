import type { RosterDriver, RosterTruck } from '@/contract/fleet';
import { toSearchText } from '@/contract/rules/searchText';

function filterBySearch<Item>(
  items: Item[],
  search: string,
  listFields: (item: Item) => (string | null)[],
): Item[] {
  const words = search.split(/\s+/).map(toSearchText);
  return items.filter((item) => {
    const text = listFields(item)
      .map((field) => toSearchText(field ?? ''))
      .join(' ');
    return words.every((word) => text.includes(word));
  });
}

export function searchTrucks(trucks: RosterTruck[], search: string): RosterTruck[] {
  return filterBySearch(trucks, search, ({ plate, driverName }) => [plate, driverName]);
}

export function searchDrivers(drivers: RosterDriver[], search: string): RosterDriver[] {
  return filterBySearch(drivers, search, ({ name, phone }) => [name, phone]);
}
