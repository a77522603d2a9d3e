import { faSignsPost } from '@fortawesome/free-solid-svg-icons/faSignsPost';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { NO_CONNECTION_ICON } from '../../../components/noConnectionIcon';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { Skeleton } from '../../../components/Skeleton';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useCatalogue } from '../../../hooks/useServices';
import { radii, spacing } from '../../../theme';

/** A shared link can name a place newer than the cache, so only a sync proves that it is gone. */
export function MissingPlace(): ReactElement {
  const { t } = useTranslation(['place', 'common']);
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const syncCatalogue = useCatalogue((state) => state.sync);
  const syncError = useCatalogue((state) => state.syncError);
  const [isChecking, setIsChecking] = useState(true);

  useEffect(() => {
    if (isChecking) {
      void syncCatalogue().then(() => setIsChecking(false));
    }
  }, [isChecking, syncCatalogue]);

  if (isChecking) {
    return (
      <ScrollScreen>
        <View
          accessible
          role="progressbar"
          aria-label={t('common:loading')}
          style={styles.skeleton}
        >
          <Skeleton height={200} borderRadius={radii.lg} />
          <Skeleton width="45%" height={14} />
          <Skeleton width="70%" height={30} />
          <Skeleton height={16} />
          <Skeleton width="94%" height={16} />
          <Skeleton width="60%" height={16} />
          <Skeleton height={88} borderRadius={radii.lg} />
        </View>
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen>
      {syncError ? (
        <EmptyState
          icon={NO_CONNECTION_ICON}
          title={t('detail.loadFailedTitle')}
          message={getErrorMessage(syncError)}
          style={styles.notice}
        >
          <Button
            label={t('common:actions.retry')}
            size="small"
            onPress={() => setIsChecking(true)}
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon={faSignsPost}
          title={t('detail.removedTitle')}
          message={t('detail.removedMessage')}
          style={styles.notice}
        >
          <Button label={t('detail.goBack')} size="small" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  notice: { flexGrow: 0.8 },
});
