import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PhotoViewerProps } from '../../apps/mobile/src/platform/photos';
import { FakePager } from './FakePager';

/** Pages through the photos, without zoom or pull to dismiss. */
export function FakePhotoViewer({
  photos,
  initialIndex,
  renderPhoto,
  onIndexChange,
}: PhotoViewerProps): ReactElement {
  return (
    <FakePager initialIndex={initialIndex} onIndexChange={onIndexChange}>
      {photos.map((photo) => (
        <View key={photo.url} style={styles.page}>
          <View style={{ aspectRatio: photo.width / photo.height }}>{renderPhoto(photo)}</View>
        </View>
      ))}
    </FakePager>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
});
