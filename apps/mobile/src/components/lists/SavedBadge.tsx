import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsPlaceSaved } from '../../hooks/useIsPlaceSaved';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import { Icon } from '../Icon';

/** A bookmark in the top right corner of its parent, while the place is in any list. */
export function SavedBadge({ placeId }: { placeId: string }): ReactElement | null {
  const { t } = useTranslation('lists');
  const styles = useStyles();
  const isSaved = useIsPlaceSaved(placeId);

  return isSaved ? (
    <View role="img" aria-label={t('save.saved')} style={styles.badge}>
      <Icon icon={faBookmark} size={11} color="brand" />
    </View>
  ) : null;
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.elevated,
    boxShadow: shadows.floating,
  },
}));
