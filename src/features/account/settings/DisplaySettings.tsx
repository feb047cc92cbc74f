import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LANGUAGES, type Language } from '@/contract/users';
import { ChoiceChips } from '@/src/components/common';
import { useSettings } from '@/src/hooks/useSettings';
import { THEME_PREFERENCES, UNIT_SYSTEMS } from '@/src/store/settingsSlice';

// Not translated, so that people can find their own language from any other.
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

export function DisplaySettings() {
  const { t } = useTranslation();
  const settings = useSettings();
  const { changeSettings } = settings;
  return (
    <View className="gap-4 p-4 pb-5">
      <ChoiceChips
        label={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={settings.language}
        onChange={(language) => changeSettings({ language })}
      />
      <ChoiceChips
        label={t('settings.units.label')}
        options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`settings.units.${value}`) }))}
        value={settings.units}
        onChange={(units) => changeSettings({ units })}
      />
      <ChoiceChips
        label={t('settings.theme.label')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={settings.theme}
        onChange={(theme) => changeSettings({ theme })}
      />
    </View>
  );
}
