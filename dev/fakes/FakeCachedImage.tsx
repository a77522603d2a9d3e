import type { ReactElement } from 'react';
import { Image } from 'react-native';

import type { CachedImageProps } from '../../apps/mobile/src/platform/types';

export function FakeCachedImage({ url, ...imageProps }: CachedImageProps): ReactElement {
  return <Image testID="cached-image" source={{ uri: url }} {...imageProps} />;
}
