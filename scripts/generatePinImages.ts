// Usage: npx tsx scripts/generatePinImages.ts
// Writes a map pin for each category, with and without the gem badge. Glyphs: Font Awesome Free.
import path from 'node:path';
import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import { faGem } from '@fortawesome/free-solid-svg-icons/faGem';
import sharp from 'sharp';

import type { Category } from '../apps/mobile/src/api/types';
import { CATEGORY_ICONS } from '../apps/mobile/src/components/placeIcons';
import { CATEGORIES } from '../apps/mobile/src/domain/placeFilters';
import {
  PIN_IMAGE_SCALE,
  PIN_IMAGE_SIZE,
} from '../apps/mobile/src/platform/mapRendering/pinImageSize';
import { darkColors, lightColors } from '../apps/mobile/src/theme/colors';

const OUTPUT_DIRECTORY = path.join(__dirname, '../apps/mobile/src/assets/pins');
const SVG_POINTS_PER_INCH = 72;
const CENTER = PIN_IMAGE_SIZE / 2;
const BADGE_CENTER = { x: CENTER + 13, y: CENTER - 13 };
const BADGE_GLYPH_COLOR = '#4A2F00';

function drawGlyph(
  { icon }: IconDefinition,
  x: number,
  y: number,
  size: number,
  fill: string,
): string {
  const [width, height, , , pathData] = icon;
  const scale = size / Math.max(width, height);
  const transform = `translate(${x} ${y}) scale(${scale}) translate(${-width / 2} ${-height / 2})`;

  return `<path d="${pathData}" fill="${fill}" transform="${transform}"/>`;
}

function drawGemBadge(): string {
  const { x, y } = BADGE_CENTER;

  return `
    <circle cx="${x}" cy="${y}" r="7.5" fill="${darkColors.gem}" stroke="white" stroke-width="1.5"/>
    ${drawGlyph(faGem, x, y + 0.3, 8.5, BADGE_GLYPH_COLOR)}`;
}

function drawPin(category: Category, isGem: boolean): string {
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${PIN_IMAGE_SIZE}" height="${PIN_IMAGE_SIZE}">
      <filter id="shadow" x="-30%" y="-30%" width="160%" height="160%">
        <feDropShadow dx="0" dy="1" stdDeviation="1.5" flood-opacity="0.35"/>
      </filter>
      <circle cx="${CENTER}" cy="${CENTER}" r="17" fill="white" filter="url(#shadow)"/>
      <circle cx="${CENTER}" cy="${CENTER}" r="15" fill="${lightColors[category]}"/>
      ${drawGlyph(CATEGORY_ICONS[category], CENTER, CENTER, 16, 'white')}
      ${isGem ? drawGemBadge() : ''}
    </svg>`;
}

async function writePins(): Promise<void> {
  for (const category of CATEGORIES) {
    for (const isGem of [false, true]) {
      const svg = Buffer.from(drawPin(category, isGem).trim());
      const fileName = isGem ? `${category}_gem.png` : `${category}.png`;

      await sharp(svg, { density: SVG_POINTS_PER_INCH * PIN_IMAGE_SCALE }).toFile(
        path.join(OUTPUT_DIRECTORY, fileName),
      );
    }
  }
}

void writePins();
