import { faEarthEurope } from '@fortawesome/free-solid-svg-icons/faEarthEurope';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../components/Banner';
import { NO_CONNECTION_ICON } from '../../../components/noConnectionIcon';
import { useExplore, useLocation } from '../../../hooks/useExplore';
import { useCatalogue, useIsOnline } from '../../../hooks/useServices';
import { spacing } from '../../../theme';
import { useLocate, useOpenLocationSettings } from '../hooks/useLocate';

export function ListNotices(): ReactElement {
  return (
    <>
      <LocationNotice />
      <SyncNotice />
    </>
  );
}

/** Says why Nearby is measured from the map center. */
function LocationNotice(): ReactElement | null {
  const { t } = useTranslation(['map', 'common']);
  const status = useLocation((state) => (state.position ? 'located' : state.status));
  const isRelevant = useExplore((state) => state.tab === 'nearby' && !state.originSelection);
  const locate = useLocate();
  const openSettings = useOpenLocationSettings();

  if (!isRelevant || status === 'unknown' || status === 'located') {
    return null;
  }

  if (status === 'abroad') {
    return <Banner icon={faEarthEurope} message={t('location.abroad')} style={styles.banner} />;
  }

  const actions = {
    requestable: { label: t('location.allow'), onPress: () => void locate() },
    blocked: { label: t('location.openSettings'), onPress: openSettings },
    unavailable: { label: t('common:actions.retry'), onPress: () => void locate() },
  };

  return (
    <Banner
      icon={faLocationArrow}
      tone="info"
      message={t(`location.${status}`)}
      action={actions[status]}
      style={styles.banner}
    />
  );
}

/** Says why the cached places may be out of date. */
function SyncNotice(): ReactElement | null {
  const { t } = useTranslation(['map', 'common']);
  const isOnline = useIsOnline();
  const hasSyncFailed = useCatalogue((state) => state.syncError !== null && !state.isSyncing);
  const sync = useCatalogue((state) => state.sync);

  if (isOnline && !hasSyncFailed) {
    return null;
  }

  return (
    <Banner
      icon={NO_CONNECTION_ICON}
      message={t(isOnline ? 'catalogue.outdated' : 'catalogue.offline')}
      action={
        isOnline ? { label: t('common:actions.retry'), onPress: () => void sync() } : undefined
      }
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.sm, marginHorizontal: spacing.lg },
});
