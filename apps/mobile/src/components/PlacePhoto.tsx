import type { ReactElement } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type ImageRequireSource,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { Category } from '../api/types';
import farmShop from '../assets/images/placeholders/farm_shop.jpg';
import fika from '../assets/images/placeholders/fika.jpg';
import natureReserve from '../assets/images/placeholders/nature_reserve.jpg';
import other from '../assets/images/placeholders/other.jpg';
import secondHand from '../assets/images/placeholders/second_hand.jpg';
import village from '../assets/images/placeholders/village.jpg';
import { usePlatform } from '../hooks/useServices';

interface PlacePhotoProps {
  category: Category;
  /** A server-relative `url` or `thumbnailUrl`. */
  path: string | undefined;
  /** Must give the photo a size. */
  style: StyleProp<ViewStyle>;
  onLoad?: () => void;
}

const PLACEHOLDERS: Record<Category, ImageRequireSource> = {
  farm_shop: farmShop,
  second_hand: secondHand,
  fika,
  nature_reserve: natureReserve,
  village,
  other,
};

/** A disk-cached photo over its category's bundled illustration, which shows until it loads. */
export function PlacePhoto({ category, path, style, onLoad }: PlacePhotoProps): ReactElement {
  const { CachedImage, config } = usePlatform();

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Image source={PLACEHOLDERS[category]} resizeMode="cover" style={styles.image} />
      {path !== undefined && (
        <CachedImage
          // A recycled row must not keep the previous place's photo.
          key={path}
          url={config.apiUrl + path}
          resizeMode="cover"
          onLoad={onLoad}
          style={styles.image}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  image: { position: 'absolute', width: '100%', height: '100%' },
});
