import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { THEMES, type Theme } from '@/src/constants/themes';
import { useAppSelector } from '@/src/store/hooks';

const ThemeContext = createContext<Theme>(THEMES.light);

/** For colors that a class cannot set, such as those of a chart or a map shape. */
export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function ThemeProvider({ children }: { children: ReactNode }) {
  const preference = useAppSelector((state) => state.settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];

  // Applies the preference to system UI too: the keyboard, pickers and the share sheet.
  useEffect(() => colorScheme.set(preference), [preference]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 bg-background" style={theme.cssVariables}>
        <PaperProvider theme={theme.paper}>{children}</PaperProvider>
      </View>
    </ThemeContext>
  );
}
