import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { usePlatform, useServices, useSession } from '../hooks/useServices';
import { SignInLinkScreen } from '../screens/SignInLink/SignInLinkScreen';
import { SignInNavigator } from './SignInNavigator';
import { UserRoot } from './UserRoot';

/** Chooses between Sign-in and a user's screens, and covers either while a link is redeemed. */
export function AppRoot(): ReactElement | null {
  const { lifecycle } = usePlatform();
  const isRestoring = useSession((state) => state.status === 'restoring');
  const user = useSession((state) => state.user);
  const signInLink = useStore(useServices().linkStore, (state) => state.signInLink);

  useEffect(() => {
    if (!isRestoring) {
      lifecycle.hideSplashScreen();
    }
  }, [isRestoring, lifecycle]);

  if (isRestoring) {
    return null;
  }

  return (
    <>
      <View collapsable={false} aria-hidden={signInLink !== null} style={styles.content}>
        {user ? <UserRoot key={user.id} user={user} /> : <SignInNavigator />}
      </View>
      {signInLink && <SignInLinkScreen link={signInLink} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
