import { PortalProvider } from '@gorhom/portal';
import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type RefObject } from 'react';
import { useStore } from 'zustand';

import { ConfirmationHost } from '../components/ConfirmationHost';
import { useServices } from '../hooks/useServices';
import { MainNavigator } from './MainNavigator';
import { useNavigationTheme } from './useNavigationTheme';

interface MainContainerProps {
  /** Outlives this component, so that the user returns to the same screen after signing in. */
  savedStateRef: RefObject<NavigationState | undefined>;
}

export function MainContainer({ savedStateRef }: MainContainerProps): ReactElement {
  const { linkStore } = useServices();
  const navigationRef = useNavigationContainerRef();
  const pendingPlaceId = useStore(linkStore, (state) => state.pendingPlaceId);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && pendingPlaceId !== null) {
      linkStore.getState().clearPendingPlace();
      navigationRef.dispatch(StackActions.push('PlaceDetail', { placeId: pendingPlaceId }));
    }
  }, [isReady, pendingPlaceId, linkStore, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      initialState={savedStateRef.current}
      onReady={() => setIsReady(true)}
      onStateChange={(state) => {
        savedStateRef.current = state;
      }}
    >
      <PortalProvider>
        <MainNavigator />
        <ConfirmationHost />
      </PortalProvider>
    </NavigationContainer>
  );
}
