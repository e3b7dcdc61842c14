import sharp, { type Sharp } from 'sharp';

export function createPlainImage(width = 8, height = 8): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}
