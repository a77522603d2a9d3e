import interSemiBoldUrl from '../../../apps/mobile/src/assets/fonts/Inter-SemiBold.ttf?url';
import { PIN_IMAGES } from '../../../apps/mobile/src/platform/mapRendering/pinImages';

// MapLibre derives a weight from a name such as "Inter-SemiBold", and would embolden it again.
export const MAP_FONT = 'MapLabel';

export type PinImageElements = Map<string, HTMLImageElement>;

async function loadImage(url: string): Promise<HTMLImageElement> {
  const image = new Image();
  image.src = url;
  await image.decode();

  return image;
}

async function loadAssets(): Promise<PinImageElements> {
  document.fonts.add(await new FontFace(MAP_FONT, `url(${interSemiBoldUrl})`).load());

  // Vite resolves an imported image to its URL.
  const entries = Object.entries(PIN_IMAGES).map(
    async ([name, url]) => [name, await loadImage(String(url))] as const,
  );

  return new Map(await Promise.all(entries));
}

let assets: Promise<PinImageElements> | undefined;

/** Loads the label font and the pin images, once. */
export function loadMapAssets(): Promise<PinImageElements> {
  assets ??= loadAssets();

  return assets;
}
