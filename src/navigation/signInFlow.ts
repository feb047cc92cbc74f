import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSession } from '@/src/hooks/useSession';
import type { StackParams } from './routes';

type ResetState = Parameters<typeof CommonActions.reset>[0];

type Destination = {
  [Name in keyof StackParams]: undefined extends StackParams[Name]
    ? [name: Name, params?: StackParams[Name]]
    : [name: Name, params: StackParams[Name]];
}[Exclude<keyof StackParams, 'Tabs'>];

/** Returns a `navigate` that sends a guest through sign-in first. */
export function useRequireSignIn() {
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  return useCallback(
    (...[name, params]: Destination) => {
      if (isSignedIn) navigation.dispatch(CommonActions.navigate(name, params));
      else navigation.navigate('SignIn', { ...params, next: name });
    },
    [navigation, isSignedIn],
  );
}

/**
 * Returns the function to call after `startSession`. It closes SignIn and every screen above it,
 * then opens the destination that `useRequireSignIn` recorded, if any.
 */
export function useFinishSignIn() {
  const navigation = useNavigation();
  return useCallback(() => {
    navigation.dispatch((state) => {
      const signInIndex = state.routes.findIndex((route) => route.name === 'SignIn');
      // Without SignIn in the stack, as after a link to sign-up, only the top screen closes.
      const keptRoutes = state.routes.slice(0, signInIndex === -1 ? state.index : signInIndex);
      const { next, ...params } =
        (state.routes[signInIndex]?.params as StackParams['SignIn']) ?? {};
      // `next` can come from a link.
      const name = state.routeNames.find((routeName) => routeName === next);
      const routes = name ? [...keptRoutes, { name, params }] : keptRoutes;
      return CommonActions.reset({ routes, index: routes.length - 1 } as ResetState);
    });
  }, [navigation]);
}
