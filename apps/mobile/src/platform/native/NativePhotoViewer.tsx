import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fitContainer, Gallery, type VerticalPullOptions } from 'react-native-zoom-toolkit';

import type { PhotoViewerProps } from '../photos';

const MAX_SCALE = 4;
const PAGE_GAP = 16;
const DISMISS_DISTANCE = 120;

export function NativePhotoViewer({
  photos,
  initialIndex,
  renderPhoto,
  onIndexChange,
  onDismiss,
}: PhotoViewerProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const isDismissed = useSharedValue(false);

  function handleVerticalPull({ translateY, released }: VerticalPullOptions): void {
    'worklet';
    // Gallery reports `released` on every frame of the animation back to the center.
    if (released && Math.abs(translateY) > DISMISS_DISTANCE && !isDismissed.get()) {
      isDismissed.set(true);
      scheduleOnRN(onDismiss);
    }
  }

  // On Android, a modal is outside the app's gesture root and needs its own.
  return (
    <GestureHandlerRootView>
      <Gallery
        data={photos}
        initialIndex={initialIndex}
        maxScale={MAX_SCALE}
        gap={PAGE_GAP}
        renderItem={(photo) => (
          <View style={fitContainer(photo.width / photo.height, { width, height })}>
            {renderPhoto(photo)}
          </View>
        )}
        onIndexChange={onIndexChange}
        onVerticalPull={handleVerticalPull}
      />
    </GestureHandlerRootView>
  );
}
