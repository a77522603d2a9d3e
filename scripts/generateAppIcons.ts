// Renders the launcher icons and the splash logo of both platforms from the Smultron mark.
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const MARK_PATH = 'apps/mobile/src/assets/images/mark.svg';
const ANDROID_RESOURCES = 'apps/mobile/android/app/src/main/res';
const IOS_ASSETS = 'apps/mobile/ios/Smultron/Images.xcassets';

// The same colour as launcher_background in Android's colors.xml.
const ICON_BACKGROUND = '#FFF4E0';

const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

/** Sizes are in density-independent units. */
interface Layout {
  canvasSize: number;
  markSize: number;
  background?: string;
}

const IOS_ICON: Layout = { canvasSize: 1024, markSize: 740 };
const IOS_SPLASH_LOGO: Layout = { canvasSize: 120, markSize: 120 };
// A launcher may crop an adaptive icon to the central circle of 66 dp.
const ADAPTIVE_ICON: Layout = { canvasSize: 108, markSize: 52 };
const LEGACY_ICON: Layout = {
  canvasSize: 48,
  markSize: 32,
  background: `<circle cx="24" cy="24" r="22" fill="${ICON_BACKGROUND}"/>`,
};
// Android 12 crops the splash logo to the central circle of 192 dp.
const ANDROID_SPLASH_LOGO: Layout = { canvasSize: 288, markSize: 120 };

const mark = readFileSync(MARK_PATH, 'utf8');

/** A themed icon uses only alpha, so the seeds, the centre and a gap below the leaves are cut out. */
function buildMonochromeMark(): string {
  const style = `<style>
    #berry path, #leaves path[fill^="#"] { fill: white }
    #berry circle, #seeds ellipse { fill: black }
    #leaves path[fill^="#"] { stroke: black; stroke-width: 2.5; stroke-linejoin: round }
    #leaves path[fill="none"] { stroke: white }
  </style>`;

  return mark
    .replace('</title>', `</title>${style}<mask id="shape">`)
    .replace('</svg>', '</mask><rect width="96" height="96" mask="url(#shape)"/></svg>');
}

function renderLayout(markSvg: string, layout: Layout, scale = 1): Sharp {
  const { canvasSize, markSize, background = '' } = layout;
  const offset = (canvasSize - markSize) / 2;
  const placedMark = markSvg.replace(
    /width="\d+" height="\d+"/,
    `x="${offset}" y="${offset}" width="${markSize}" height="${markSize}"`,
  );
  const pixelSize = canvasSize * scale;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
    viewBox="0 0 ${canvasSize} ${canvasSize}">${background}${placedMark}</svg>`;

  return sharp(Buffer.from(svg));
}

async function writePng(filePath: string, image: Sharp): Promise<void> {
  mkdirSync(path.dirname(filePath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(filePath);
}

async function generateAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const icon = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
    const splashLogo = `${ANDROID_RESOURCES}/drawable-${density}/splash_logo.png`;

    await writePng(`${icon}.png`, renderLayout(mark, LEGACY_ICON, scale));
    await writePng(`${icon}_foreground.png`, renderLayout(mark, ADAPTIVE_ICON, scale));
    await writePng(
      `${icon}_monochrome.png`,
      renderLayout(buildMonochromeMark(), ADAPTIVE_ICON, scale),
    );
    await writePng(splashLogo, renderLayout(mark, ANDROID_SPLASH_LOGO, scale));
  }
}

async function generateIosImages(): Promise<void> {
  // The App Store rejects a main icon with an alpha channel. iOS draws the dark one's background.
  const opaqueIcon = renderLayout(mark, IOS_ICON).flatten({ background: ICON_BACKGROUND });
  await writePng(`${IOS_ASSETS}/AppIcon.appiconset/light.png`, opaqueIcon);
  await writePng(`${IOS_ASSETS}/AppIcon.appiconset/dark.png`, renderLayout(mark, IOS_ICON));

  for (const scale of IOS_SCALES) {
    const splashLogo = `${IOS_ASSETS}/SplashLogo.imageset/logo@${scale}x.png`;
    await writePng(splashLogo, renderLayout(mark, IOS_SPLASH_LOGO, scale));
  }
}

void Promise.all([generateAndroidImages(), generateIosImages()]);
