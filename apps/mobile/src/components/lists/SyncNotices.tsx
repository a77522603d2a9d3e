import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ListRejection, LocalList } from '../../domain/listRecords';
import { MAX_LISTS_PER_USER, MAX_PLACES_PER_LIST } from '../../domain/listRules';
import { useLists } from '../../hooks/useLists';
import { useIsOnline } from '../../hooks/useServices';
import { usePlaceName } from '../../hooks/useTrip';
import { Banner } from '../Banner';
import { NO_CONNECTION_ICON } from '../noConnectionIcon';

interface SyncStatusBannerProps {
  /** Also reports a missing connection while no change is waiting. */
  showsIdleStatus?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Says when changes are waiting. It shows nothing while syncing succeeds. */
export function SyncStatusBanner({
  showsIdleStatus = false,
  style,
}: SyncStatusBannerProps): ReactElement | null {
  const { t } = useTranslation(['lists', 'common']);
  const isOnline = useIsOnline();
  const count = useLists((state) => state.pendingEditCount);
  const hasFailed = useLists((state) => state.syncError !== null);
  const sync = useLists((state) => state.sync);

  if ((isOnline && !hasFailed) || (count === 0 && !showsIdleStatus)) {
    return null;
  }

  if (!isOnline) {
    const message = count > 0 ? t('sync.offlinePending', { count }) : t('sync.offline');
    return <Banner icon={NO_CONNECTION_ICON} message={message} style={style} />;
  }

  return (
    <Banner
      icon={faCloudArrowUp}
      message={count > 0 ? t('sync.pending', { count }) : t('sync.failed')}
      action={{ label: t('common:actions.retry'), onPress: () => void sync() }}
      style={style}
    />
  );
}

interface ListProblemBannersProps {
  list: LocalList;
  style?: StyleProp<ViewStyle>;
}

/** Reports the edits of `list` that the server refused, and the places that did not fit. */
export function ListProblemBanners({ list, style }: ListProblemBannersProps): ReactElement {
  const { t } = useTranslation(['lists', 'common']);
  const getPlaceName = usePlaceName();
  const dismissOverflow = useLists((state) => state.dismissOverflow);

  function describeRejection({ code, message }: ListRejection): string {
    if (code === 'list_limit_reached') {
      return t('limits.lists', { max: MAX_LISTS_PER_USER });
    }
    return message ?? t('common:errors.unexpected');
  }

  return (
    <>
      {list.rejection && (
        <Banner
          icon={faTriangleExclamation}
          tone="error"
          message={t('sync.rejected', {
            list: list.name,
            reason: describeRejection(list.rejection),
          })}
          style={style}
        />
      )}
      {list.overflowPlaceIds.length > 0 && (
        <Banner
          icon={faTriangleExclamation}
          tone="warning"
          message={t('sync.overflow', {
            list: list.name,
            max: MAX_PLACES_PER_LIST,
            places: list.overflowPlaceIds.map(getPlaceName).join(', '),
          })}
          action={{ label: t('sync.dismiss'), onPress: () => dismissOverflow(list.id) }}
          style={style}
        />
      )}
    </>
  );
}
