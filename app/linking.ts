import type { LinkingOptions } from '@react-navigation/native';
import { APP_SCHEME } from '@/src/constants/app';
import type { StackParams } from '@/src/navigation/routes';
import type { StackScreens } from './screens';
import { TABS } from './tabs';

function getPaths(screens: Record<string, { path: string }>): Record<string, string> {
  return Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path]));
}

export function createLinking(screens: StackScreens): LinkingOptions<StackParams> {
  return {
    prefixes: [`${APP_SCHEME}://`],
    config: {
      // A linked screen opens above the tabs, so that Back has somewhere to go.
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: getPaths(TABS) }, ...getPaths(screens) },
    },
  };
}
