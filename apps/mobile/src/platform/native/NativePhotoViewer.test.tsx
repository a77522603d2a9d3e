import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import type { PhotoRef } from '../../api/types';
import { NativePhotoViewer } from './NativePhotoViewer';

const PHOTOS: PhotoRef[] = ['/photos/harbour.jpg', '/photos/pier.jpg'].map((url) => ({
  url,
  thumbnailUrl: url,
  width: 1600,
  height: 1200,
  credit: null,
  isIllustration: false,
}));

function renderViewer(onDismiss = jest.fn()) {
  render(
    <NativePhotoViewer
      photos={PHOTOS}
      initialIndex={1}
      renderPhoto={(photo) => <Text>{photo.url}</Text>}
      onIndexChange={jest.fn()}
      onDismiss={onDismiss}
    />,
  );
}

async function pullVertically(translateY: number, released: boolean) {
  const [gallery] = screen.UNSAFE_getAllByProps({ data: PHOTOS });

  await act(async () => gallery?.props.onVerticalPull({ translateY, released, velocityY: 0 }));
}

describe('NativePhotoViewer', () => {
  it('renders the photo at initialIndex', () => {
    renderViewer();

    expect(screen.getByText('/photos/pier.jpg')).toBeOnTheScreen();
  });

  it('calls onDismiss once when a long pull is released', async () => {
    const onDismiss = jest.fn();
    renderViewer(onDismiss);

    await pullVertically(200, true);
    await pullVertically(180, true);

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['a short pull', 40, true],
    ['a pull in progress', 200, false],
  ])('ignores %s', async (_, translateY, released) => {
    const onDismiss = jest.fn();
    renderViewer(onDismiss);

    await pullVertically(translateY, released);

    expect(onDismiss).not.toHaveBeenCalled();
  });
});
