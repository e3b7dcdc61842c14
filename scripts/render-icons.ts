// Renders every app icon from assets/brand/mark.svg. Run with `npm run build:icons` after changing the mark.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const PROJECT_ROOT = path.join(__dirname, '..');
const MARK_PATH = path.join(PROJECT_ROOT, 'assets/brand/mark.svg');
const BACKGROUND_COLOR = '#334155';

interface IconSpec {
  outputPath: string;
  size: number;
  /** The width of the mark's viewBox as a fraction of `size`. */
  markScale: number;
  /** The background's corner radius as a fraction of `size`. Omit for a transparent background. */
  cornerRadius?: number;
  isMonochrome?: boolean;
}

const ICON_SPECS: IconSpec[] = [
  { outputPath: 'assets/icon.png', size: 1024, markScale: 0.75, cornerRadius: 0 },
  // Android guarantees only a central circle of 66/108 of the width.
  { outputPath: 'assets/adaptive-icon.png', size: 1024, markScale: 0.52 },
  // The slate disc keeps the white gable visible on the light splash background.
  { outputPath: 'assets/splash-icon.png', size: 1024, markScale: 0.72, cornerRadius: 0.5 },
  { outputPath: 'assets/notification-icon.png', size: 96, markScale: 1, isMonochrome: true },
  { outputPath: 'assets/favicon.png', size: 48, markScale: 0.88, cornerRadius: 0.22 },
  { outputPath: 'public/icons/icon-192.png', size: 192, markScale: 0.75, cornerRadius: 0.22 },
  { outputPath: 'public/icons/icon-512.png', size: 512, markScale: 0.75, cornerRadius: 0.22 },
  // A maskable icon guarantees only a central circle of 80% of the width.
  { outputPath: 'public/icons/icon-maskable-512.png', size: 512, markScale: 0.66, cornerRadius: 0 },
  { outputPath: 'public/icons/apple-touch-icon.png', size: 180, markScale: 0.75, cornerRadius: 0 },
];

function drawBackground({ size, cornerRadius }: IconSpec): Buffer {
  const shape =
    cornerRadius === undefined
      ? ''
      : `<rect width="${size}" height="${size}" rx="${cornerRadius * size}" fill="${BACKGROUND_COLOR}"/>`;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">${shape}</svg>`);
}

function renderMark({ size, markScale, isMonochrome }: IconSpec): Promise<Buffer> {
  // An even width centres on whole pixels.
  const markSize = 2 * Math.round((size * markScale) / 2);
  const svg = isMonochrome ? { stylesheet: 'path { fill: #FFFFFF; }' } : {};
  return sharp(MARK_PATH, { svg }).resize(markSize).png().toBuffer();
}

async function renderIcon(spec: IconSpec): Promise<void> {
  const composedImage = await sharp(drawBackground(spec))
    .composite([{ input: await renderMark(spec) }])
    .toBuffer();
  // The App Store rejects an icon with an alpha channel, even a fully opaque one.
  const icon = spec.cornerRadius === 0 ? sharp(composedImage).removeAlpha() : sharp(composedImage);

  const outputPath = path.join(PROJECT_ROOT, spec.outputPath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await icon.png({ compressionLevel: 9 }).toFile(outputPath);
}

void Promise.all(ICON_SPECS.map(renderIcon));
