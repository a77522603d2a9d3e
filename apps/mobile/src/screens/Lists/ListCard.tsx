import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ListMenu } from '../../components/lists/ListMenu';
import { SwipeToRemove } from '../../components/lists/SwipeToRemove';
import { Skeleton } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import type { LocalList } from '../../domain/listRecords';
import { useListActions } from '../../hooks/useListActions';
import { useTrip } from '../../hooks/useTrip';
import { useTripText } from '../../hooks/useTripText';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import { ListCollage } from './ListCollage';

const COLLAGE_HEIGHT = 140;

interface ListCardProps {
  list: LocalList;
  onPress: (listId: string) => void;
}

export const ListCard = memo(function ListCard({ list, onPress }: ListCardProps): ReactElement {
  const { t } = useTranslation(['lists', 'common']);
  const styles = useStyles();
  const trip = useTrip(list);
  const { formatDuration } = useTripText();
  const { deleteList } = useListActions();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const summary = [
    t('placeCount', { count: list.items.length }),
    ...(trip.total
      ? [t('duration.approximate', { duration: formatDuration(trip.total.minutes) })]
      : []),
  ].join(' · ');

  return (
    <View style={styles.slot}>
      <SwipeToRemove
        label={t('common:actions.delete')}
        onRemove={() => deleteList(list)}
        actionStyle={styles.swipeAction}
      >
        <View style={styles.card}>
          <Touchable aria-label={`${list.name}, ${summary}`} onPress={() => onPress(list.id)}>
            <ListCollage places={trip.places} style={styles.collage} />
            <View style={styles.texts}>
              <AppText variant="heading" numberOfLines={2}>
                {list.name}
              </AppText>
              <AppText variant="callout" color="textSecondary">
                {summary}
              </AppText>
            </View>
          </Touchable>
          {list.items.length === 0 && (
            <View pointerEvents="none" style={styles.hint}>
              <AppText
                variant="caption"
                color="textSecondary"
                isCentered
                maxFontSizeMultiplier={1.3}
              >
                {t('detail.emptyMessage')}
              </AppText>
            </View>
          )}
          <View pointerEvents="box-none" style={styles.menuColumn}>
            <IconButton
              icon={faEllipsis}
              color="textSecondary"
              label={t('menu.open', { list: list.name })}
              onPress={() => setIsMenuVisible(true)}
            />
          </View>
        </View>
      </SwipeToRemove>
      <ListMenu
        list={list}
        trip={trip}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </View>
  );
});

export function ListCardSkeleton(): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.slot}>
      <View style={styles.card}>
        <Skeleton height={COLLAGE_HEIGHT} borderRadius={0} />
        <View style={[styles.texts, styles.skeletonTexts]}>
          <Skeleton width="65%" height={20} />
          <Skeleton width="45%" height={14} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slot: { paddingBottom: spacing.lg },
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.lg,
    borderColor: colors.border,
    backgroundColor: colors.elevated,
  },
  swipeAction: { margin: 1, borderRadius: radii.lg },
  collage: { height: COLLAGE_HEIGHT },
  texts: {
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: MIN_TOUCH_SIZE + spacing.sm,
  },
  skeletonTexts: { gap: spacing.md },
  hint: {
    position: 'absolute',
    top: COLLAGE_HEIGHT / 2 + spacing.sm,
    left: spacing.lg,
    right: spacing.lg,
  },
  menuColumn: {
    position: 'absolute',
    top: COLLAGE_HEIGHT,
    right: spacing.xs,
    bottom: 0,
    justifyContent: 'center',
  },
}));
