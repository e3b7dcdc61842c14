import sharp from 'sharp';

import type { ImagePurpose } from '@domain/media/input';
import { type ResizedImage, resizeImage } from '@server/media/resize-image';

import type { DemoCommunity, DrawSvg } from '../demo/demo-community';

export type RenderedImages = Map<DrawSvg, ResizedImage>;

async function renderImage(drawSvg: DrawSvg, purpose: ImagePurpose): Promise<ResizedImage> {
  // The upload pipeline refuses SVG, so it receives a PNG.
  const source = await sharp(Buffer.from(drawSvg())).removeAlpha().png({ compressionLevel: 0 }).toBuffer();
  return resizeImage({ source, purpose });
}

export async function renderImages(communities: DemoCommunity[]): Promise<RenderedImages> {
  const images: RenderedImages = new Map();
  for (const { drawLogo, news } of communities) {
    if (drawLogo) images.set(drawLogo, await renderImage(drawLogo, 'logo'));
    for (const { drawImage } of news) {
      if (drawImage) images.set(drawImage, await renderImage(drawImage, 'news'));
    }
  }
  return images;
}
