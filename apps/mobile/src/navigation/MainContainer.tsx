import { PortalProvider } from '@gorhom/portal';
import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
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
        <HiddenBehindSheets>
          <MainNavigator />
        </HiddenBehindSheets>
        <ConfirmationHost />
      </PortalProvider>
    </NavigationContainer>
  );
}

/** Android ignores `aria-modal`, so TalkBack would reach the screen behind an open sheet. */
function HiddenBehindSheets({ children }: { children: ReactNode }): ReactElement {
  const isSheetOpen = useStore(useServices().feedbackStore, (state) => state.openSheetCount > 0);

  return (
    <View
      collapsable={false}
      importantForAccessibility={isSheetOpen ? 'no-hide-descendants' : 'auto'}
      style={styles.content}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
