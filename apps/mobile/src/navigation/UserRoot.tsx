import type { NavigationState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import type { User } from '../api/types';
import { UserServicesContext, useServices, useSession } from '../hooks/useServices';
import { ChoosePasswordScreen } from '../screens/ChoosePassword/ChoosePasswordScreen';
import { startBackgroundSync } from '../stores/backgroundSync';
import { createUserServices } from '../stores/userServices';
import { MainContainer } from './MainContainer';
import { SignInNavigator } from './SignInNavigator';

/** Owns one user's services. Key it by the user's id. */
export function UserRoot({ user }: { user: User }): ReactElement {
  const services = useServices();
  const [userServices] = useState(() => createUserServices(services, user.id));
  const savedStateRef = useRef<NavigationState>(undefined);
  const isExpired = useSession((state) => state.status === 'expired');
  const canResetPassword = useSession((state) => state.canResetPassword);

  useEffect(() => startBackgroundSync(services, userServices), [services, userServices]);
  useEffect(() => userServices.trackUsage('app_opened'), [userServices]);

  if (isExpired) {
    return <SignInNavigator />;
  }

  return (
    <UserServicesContext value={userServices}>
      <QueryClientProvider client={userServices.queryClient}>
        {user.needsProfileSetup || canResetPassword ? (
          <ChoosePasswordScreen user={user} />
        ) : (
          <MainContainer savedStateRef={savedStateRef} />
        )}
      </QueryClientProvider>
    </UserServicesContext>
  );
}
