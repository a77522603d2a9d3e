import FastImage, { type FastImageProps } from '@d11/react-native-fast-image';
import type { ReactElement } from 'react';

import type { CachedImageProps } from '../types';

export function NativeCachedImage(props: CachedImageProps): ReactElement {
  const { url, resizeMode, style, onLoad } = props;

  return (
    <FastImage
      // A photo's URL changes with its content, so a cached copy never needs the network.
      source={{ uri: url, cache: FastImage.cacheControl.immutable }}
      resizeMode={resizeMode}
      // The library's style type is narrower, but it passes the style to a View unchanged.
      style={style as FastImageProps['style']}
      onLoad={onLoad}
    />
  );
}
