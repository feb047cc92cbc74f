import { useNavigation } from '@react-navigation/native';
import { createContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Access } from '@/contract/endpoint';
import type { User } from '@/contract/users';
import { EmptyState, Screen } from '@/src/components/common';
import { APP_NAME } from '@/src/constants/app';
import { useRequiredContext } from '@/src/hooks/useRequiredContext';
import { useSession } from '@/src/hooks/useSession';

const UserContext = createContext<User | null>(null);

/** The signed-in user, on a screen whose `access` is not `guest`. */
export function useUser(): User {
  return useRequiredContext(UserContext, 'AccessGate');
}

/** Mounts a screen only for users with `access`, and tells everyone else why not. */
export function AccessGate({ access, children }: { access: Access; children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();

  if (access === 'guest') return children;
  if (!user) {
    return (
      <Screen title={APP_NAME}>
        <EmptyState
          icon="person-circle-outline"
          title={t('errors.unauthenticated')}
          action={{ label: t('common.signIn'), onPress: () => navigation.navigate('SignIn') }}
        />
      </Screen>
    );
  }
  if (access !== 'user' && user.role !== access) {
    return (
      <Screen title={APP_NAME}>
        <EmptyState
          icon="lock-closed-outline"
          title={t('errors.forbidden')}
          description={t(`shell.roleRequired.${access}`)}
        />
      </Screen>
    );
  }
  return <UserContext value={user}>{children}</UserContext>;
}
