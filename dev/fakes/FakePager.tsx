import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { PagerProps } from '../../apps/mobile/src/platform/photos';

export function FakePager({
  children,
  initialIndex = 0,
  style,
  onIndexChange,
}: PagerProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width, height } = useWindowDimensions();
  const [pageSize, setPageSize] = useState({ width, height });

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: initialIndex * pageSize.width, animated: false });
  }, [initialIndex, pageSize.width]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      style={style}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers is laid out with zero size in a browser.
        if (layout.width > 0) {
          setPageSize({ width: layout.width, height: layout.height });
        }
      }}
      onScroll={({ nativeEvent }) =>
        onIndexChange(Math.round(nativeEvent.contentOffset.x / pageSize.width))
      }
    >
      {children.map((page) => (
        <View key={page.key} style={pageSize}>
          {page}
        </View>
      ))}
    </ScrollView>
  );
}
