import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeCachedImage } from './NativeCachedImage';

const PHOTO_URL = 'https://smultron.example/photos/ruin.jpg';

function renderNativeView(onLoad = jest.fn()) {
  render(<NativeCachedImage url={PHOTO_URL} resizeMode="cover" onLoad={onLoad} />);

  return screen.UNSAFE_getByType('FastImageView');
}

describe('NativeCachedImage', () => {
  it('never revalidates a cached photo', () => {
    expect(renderNativeView().props.source).toEqual({ uri: PHOTO_URL, cache: 'immutable' });
  });

  it('reports that the photo loaded', () => {
    const onLoad = jest.fn();

    fireEvent(renderNativeView(onLoad), 'fastImageLoad');

    expect(onLoad).toHaveBeenCalled();
  });
});
