import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import PagerView from 'react-native-pager-view';

import { NativePager } from './NativePager';

function renderPager(onIndexChange = jest.fn()) {
  render(
    <NativePager initialIndex={1} onIndexChange={onIndexChange}>
      <Text key="first">First</Text>
      <Text key="second">Second</Text>
    </NativePager>,
  );
  return screen.UNSAFE_getByType(PagerView);
}

describe('NativePager', () => {
  it('opens at initialIndex', () => {
    expect(renderPager().props.initialPage).toBe(1);
  });

  it('reports the selected page', () => {
    const onIndexChange = jest.fn();
    renderPager(onIndexChange);

    fireEvent(screen.getByText('First'), 'pageSelected', { nativeEvent: { position: 0 } });

    expect(onIndexChange).toHaveBeenCalledWith(0);
  });
});
