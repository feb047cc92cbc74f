import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, PortMap, Section } from '@/src/components/common';
import { useTheme } from '@/src/providers/ThemeProvider';
import { formatCoordinate, parseCoordinate, type TerminalFormControl } from './terminalForm';

const GATE_VIEW_RADIUS_KM = 1;

export function PositionField({ control }: { control: TerminalFormControl }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field } = useController({ control, name: 'position' });
  const coordinate = parseCoordinate(field.value);
  const title = t('staffTerminals.editor.position');
  return (
    <Section title={title}>
      <FormTextField
        control={control}
        name="position"
        label={t('staffTerminals.editor.coordinates')}
        hint={t('staffTerminals.editor.coordinatesHint')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <PortMap
        label={title}
        className="h-56 rounded-card"
        center={coordinate}
        radiusKm={coordinate && GATE_VIEW_RADIUS_KM}
        pins={coordinate && [{ id: 'gate', coordinate, title, color: colors.primary }]}
        onPress={(pressedCoordinate) => field.onChange(formatCoordinate(pressedCoordinate))}
      />
    </Section>
  );
}
