import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ComponentType } from 'react';
import { APP_NAME } from '@/src/constants/app';
import { AccessGate } from '@/src/navigation/AccessGate';
import type { StackParams } from '@/src/navigation/routes';
import { useTheme } from '@/src/providers/ThemeProvider';
import { AppEffects } from './AppEffects';
import { createLinking } from './linking';
import type { StackScreenName, StackScreens } from './screens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator({ screens }: { screens: StackScreens }) {
  const theme = useTheme();
  const linking = useMemo(() => createLinking(screens), [screens]);
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      theme={theme.navigation}
      linking={linking}
      documentTitle={{ formatter: () => APP_NAME }}
      onReady={() => setIsReady(true)}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {Object.entries(screens).map(([name, { component, access }]) => (
            <Stack.Screen
              key={name}
              name={name as StackScreenName}
              component={component as ComponentType}
              layout={({ children }) => <AccessGate access={access}>{children}</AccessGate>}
            />
          ))}
        </Stack.Navigator>
        {isReady && <AppEffects />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
