import { faBookmark } from '@fortawesome/free-regular-svg-icons/faBookmark';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Place } from '../../api/types';
import { Icon } from '../../components/Icon';
import { PlacePhoto } from '../../components/PlacePhoto';
import { createThemedStyles, spacing } from '../../theme';

const TILE_GAP = 2;

interface ListCollageProps {
  places: readonly Place[];
  /** Must give the collage a size. */
  style: StyleProp<ViewStyle>;
}

/** The photos of the first three places: one large, and two stacked beside it. */
export function ListCollage({ places, style }: ListCollageProps): ReactElement {
  const styles = useStyles();
  const [mainPlace, ...sidePlaces] = places.slice(0, 3);

  if (!mainPlace) {
    return (
      <View style={[styles.empty, style]}>
        <Icon icon={faBookmark} size={26} color="primary" />
      </View>
    );
  }

  return (
    <View style={[styles.collage, style]}>
      <PlacePhoto
        category={mainPlace.category}
        path={mainPlace.photos[0]?.url}
        style={styles.mainTile}
      />
      {sidePlaces.length > 0 && (
        <View style={styles.sideColumn}>
          {sidePlaces.map(({ id, category, photos }) => (
            <PlacePhoto
              key={id}
              category={category}
              path={photos[0]?.thumbnailUrl}
              style={styles.sideTile}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.xxl,
    backgroundColor: colors.primarySoft,
  },
  collage: { flexDirection: 'row', gap: TILE_GAP },
  mainTile: { flex: 2 },
  sideColumn: { flex: 1, gap: TILE_GAP },
  sideTile: { flex: 1 },
}));
