import { View } from 'react-native';
import type { RosterDriver } from '@/contract/fleet';
import { Button } from '@/src/components/common';
import { searchDrivers } from './search';

const MAX_SUGGESTIONS = 4;

interface DriverSuggestionsProps {
  drivers: RosterDriver[];
  /** The name typed so far. */
  text: string;
  onSelect: (name: string) => void;
}

/** The roster's drivers that match `text`. Renders nothing once `text` names one. */
export function DriverSuggestions({ drivers, text, onSelect }: DriverSuggestionsProps) {
  if (drivers.some(({ name }) => name === text)) return null;
  const matches = searchDrivers(drivers, text).slice(0, MAX_SUGGESTIONS);
  if (matches.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {matches.map(({ id, name }) => (
        <Button
          key={id}
          variant="tinted"
          label={name}
          className="max-w-full"
          onPress={() => onSelect(name)}
        />
      ))}
    </View>
  );
}
