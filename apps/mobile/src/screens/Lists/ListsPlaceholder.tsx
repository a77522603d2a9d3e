import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SyncStatusBanner } from '../../components/lists/SyncNotices';
import { NO_CONNECTION_ICON } from '../../components/noConnectionIcon';
import { PlacePhoto } from '../../components/PlacePhoto';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useLists } from '../../hooks/useLists';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import { ListCardSkeleton } from './ListCard';

/** What the Lists tab shows without lists: loading, a failed load, or an invitation. */
export function ListsPlaceholder({ bottomInset }: { bottomInset: number }): ReactElement {
  const { t } = useTranslation(['lists', 'common']);
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const { status, hasSynced, isSyncing, syncError, sync } = useLists((state) => state);

  if (!hasSynced && status !== 'failed' && syncError === null) {
    return (
      <View accessible role="progressbar" aria-label={t('common:loading')} style={styles.skeletons}>
        <ListCardSkeleton />
        <ListCardSkeleton />
      </View>
    );
  }

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}>
      {hasSynced ? (
        <>
          <SyncStatusBanner style={styles.banner} />
          <NoListsMessage />
        </>
      ) : (
        <EmptyState
          icon={NO_CONNECTION_ICON}
          title={t('loadFailed')}
          message={getErrorMessage(syncError)}
          style={styles.content}
        >
          <Button
            size="small"
            label={t('common:actions.retry')}
            isLoading={isSyncing}
            onPress={() => void sync()}
          />
        </EmptyState>
      )}
    </ScrollView>
  );
}

function NoListsMessage(): ReactElement {
  const { t } = useTranslation('lists');
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <View style={styles.message}>
      <View style={styles.postcards}>
        <PlacePhoto category="fika" path={undefined} style={[styles.postcard, styles.left]} />
        <PlacePhoto
          category="nature_reserve"
          path={undefined}
          style={[styles.postcard, styles.right]}
        />
        <PlacePhoto category="village" path={undefined} style={[styles.postcard, styles.front]} />
      </View>
      <AppText variant="heading" role="heading" isCentered>
        {t('empty.title')}
      </AppText>
      <AppText variant="callout" color="textSecondary" isCentered>
        {t('empty.message')}
      </AppText>
      <Button
        size="small"
        variant="secondary"
        icon={faMapLocationDot}
        label={t('empty.explore')}
        onPress={() => navigation.navigate('Tabs', { screen: 'MapTab' })}
        style={styles.action}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  skeletons: { paddingHorizontal: spacing.lg },
  content: { flexGrow: 1 },
  banner: { marginHorizontal: spacing.lg },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
  },
  postcards: { width: 264, height: 156, alignItems: 'center', marginBottom: spacing.sm },
  postcard: {
    position: 'absolute',
    top: spacing.lg,
    width: 108,
    height: 128,
    borderWidth: 4,
    borderRadius: radii.md,
    borderColor: colors.onPhoto,
    boxShadow: shadows.floating,
  },
  left: { left: spacing.sm, transform: [{ rotate: '-10deg' }] },
  right: { right: spacing.sm, transform: [{ rotate: '10deg' }] },
  front: { top: 0, width: 124, height: 148 },
  action: { marginTop: spacing.md },
}));
