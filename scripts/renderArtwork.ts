/**
 * Renders the SVG sources to the catalogue's JPEGs and the app's bundled images.
 * Run from the repository root: `npm run generate:artwork`.
 */
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const ILLUSTRATIONS_DIRECTORY = 'servers/api/content/illustrations';
const PHOTOS_DIRECTORY = 'servers/api/content/photos';
const APP_IMAGES_DIRECTORY = 'apps/mobile/src/assets/images';

const FULL_WIDTH_PX = 1200;
const PLACEHOLDER_WIDTH_PX = 900;
const MARK_WIDTH_PX = 384;

// Chroma subsampling blurs the edges between flat red and green areas.
const JPEG_OPTIONS = { quality: 84, chromaSubsampling: '4:4:4', mozjpeg: true };

const SIGN_IN_IMAGE_NAMES = ['signIn', 'signInDark'];

const PLACEHOLDER_SCENE_BY_CATEGORY = {
  farm_shop: 'red-barn',
  second_hand: 'barn-sale',
  fika: 'cinnamon-bun',
  nature_reserve: 'forest-lake',
  village: 'fishing-harbour',
  other: 'lighthouse',
};

async function renderJpeg(sourcePath: string, outputPath: string, widthPx: number): Promise<void> {
  await sharp(sourcePath).resize(widthPx).jpeg(JPEG_OPTIONS).toFile(outputPath);
}

async function renderCataloguePhotos(): Promise<void> {
  const fileNames = await readdir(ILLUSTRATIONS_DIRECTORY);

  for (const fileName of fileNames.filter((name) => name.endsWith('.svg'))) {
    await renderJpeg(
      path.join(ILLUSTRATIONS_DIRECTORY, fileName),
      path.join(PHOTOS_DIRECTORY, `${path.basename(fileName, '.svg')}.jpg`),
      FULL_WIDTH_PX,
    );
  }
}

async function renderAppImages(): Promise<void> {
  await sharp(path.join(APP_IMAGES_DIRECTORY, 'mark.svg'))
    .resize(MARK_WIDTH_PX)
    .toFile(path.join(APP_IMAGES_DIRECTORY, 'mark.png'));

  for (const imageName of SIGN_IN_IMAGE_NAMES) {
    await renderJpeg(
      path.join(APP_IMAGES_DIRECTORY, `${imageName}.svg`),
      path.join(APP_IMAGES_DIRECTORY, `${imageName}.jpg`),
      FULL_WIDTH_PX,
    );
  }

  for (const [category, sceneName] of Object.entries(PLACEHOLDER_SCENE_BY_CATEGORY)) {
    await renderJpeg(
      path.join(ILLUSTRATIONS_DIRECTORY, `${sceneName}.svg`),
      path.join(APP_IMAGES_DIRECTORY, 'placeholders', `${category}.jpg`),
      PLACEHOLDER_WIDTH_PX,
    );
  }
}

Promise.all([renderCataloguePhotos(), renderAppImages()]).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
