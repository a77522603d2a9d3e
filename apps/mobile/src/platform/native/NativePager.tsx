import type { ReactElement } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from '../photos';

export function NativePager({
  children,
  initialIndex = 0,
  style,
  onIndexChange,
}: PagerProps): ReactElement {
  return (
    <PagerView
      initialPage={initialIndex}
      style={style}
      onPageSelected={(event) => onIndexChange(event.nativeEvent.position)}
    >
      {children.map((page) => (
        // PagerView needs one native view per page, so view flattening must not remove it.
        <View key={page.key} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}
