import { faArrowRightFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowRightFromBracket';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { faUserSlash } from '@fortawesome/free-solid-svg-icons/faUserSlash';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useFeedback, useSession, useUserServices } from '../../hooks/useServices';
import { createThemedStyles, spacing } from '../../theme';
import { PreferencesGroup } from './PreferencesGroup';
import { ProfileRow } from './ProfileRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common', 'place']);
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  const user = useSession((state) => state.user);
  const { account, listsStore } = useUserServices();
  const { confirm } = useFeedback();

  async function confirmSignOut(): Promise<void> {
    const count = listsStore.getState().pendingEditCount;
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: count > 0 ? t('signOut.unsyncedEdits', { count }) : t('signOut.message'),
      confirmLabel: t('signOut.label'),
      isDestructive: true,
    });

    if (isConfirmed) {
      await account.signOut();
    }
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: tabBarHeight + spacing.xl }]}
      >
        <AppText variant="largeTitle" role="heading">
          {t('common:tabs.settings')}
        </AppText>
        <ListGroup>
          {user && <ProfileRow user={user} />}
          <ListRow
            label={t('displayName.title')}
            icon={faPen}
            hasChevron
            onPress={() => navigation.navigate('DisplayName')}
          />
          <ListRow
            label={t('password.title')}
            icon={faKey}
            hasChevron
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </ListGroup>
        <PreferencesGroup />
        <ListGroup>
          <ListRow
            label={t('privacy.title')}
            icon={faShieldHalved}
            hasChevron
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            label={t('place:blockedAuthors.title')}
            icon={faUserSlash}
            hasChevron
            onPress={() => navigation.navigate('BlockedAuthors')}
          />
          <ListRow
            label={t('about.title')}
            icon={faCircleInfo}
            hasChevron
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
        <ListGroup>
          <ListRow
            label={t('signOut.label')}
            icon={faArrowRightFromBracket}
            isDestructive
            onPress={confirmSignOut}
          />
        </ListGroup>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.groupedBackground },
  content: { gap: spacing.lg, padding: spacing.lg },
}));
