import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Place } from '../../api/types';
import { createThemedStyles, radii } from '../../theme';
import { Icon, type IconDefinition } from '../Icon';
import { PlacePhoto } from '../PlacePhoto';

export const THUMBNAIL_SIZE = 52;

interface PlaceThumbnailProps {
  place: Place | null | undefined;
  fallbackIcon: IconDefinition;
}

export function PlaceThumbnail({ place, fallbackIcon }: PlaceThumbnailProps): ReactElement {
  const styles = useStyles();

  return place ? (
    <PlacePhoto
      category={place.category}
      path={place.photos[0]?.thumbnailUrl}
      style={styles.tile}
    />
  ) : (
    <View style={styles.tile}>
      <Icon icon={fallbackIcon} size={18} color="textSecondary" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.fill,
  },
}));
