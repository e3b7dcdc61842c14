import { toCanvas } from 'qrcode';

import { palettes } from '@domain/common/palette';

import { saveOrShareFile } from './file-sharing';
import type { QrCard } from './qr-sharing-types';

const LAYOUT = { width: 1080, height: 1280, textWidth: 960, titleY: 150, codeY: 190, codeSize: 920, captionY: 1170 };

/** Draws one centred line, reducing `fontSize` if the text is too wide. */
function drawLine(
  context: CanvasRenderingContext2D,
  text: string,
  fontFamily: string,
  fontSize: number,
  y: number
): void {
  context.font = `${fontSize}px ${fontFamily}, sans-serif`;
  const scale = Math.min(1, LAYOUT.textWidth / context.measureText(text).width);
  context.font = `${fontSize * scale}px ${fontFamily}, sans-serif`;
  context.fillText(text, LAYOUT.width / 2, y);
}

/** Downloads a PNG of the card. It is drawn afresh, because a capture of a laptop's screen is too small to print. */
export async function shareQrCard({ code, title, caption, fileName }: QrCard): Promise<void> {
  const canvas = Object.assign(document.createElement('canvas'), { width: LAYOUT.width, height: LAYOUT.height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2D context.');

  context.fillStyle = palettes.light.card;
  context.fillRect(0, 0, LAYOUT.width, LAYOUT.height);
  context.drawImage(
    await toCanvas(code, { width: LAYOUT.codeSize }),
    (LAYOUT.width - LAYOUT.codeSize) / 2,
    LAYOUT.codeY
  );
  context.fillStyle = palettes.light.title;
  context.textAlign = 'center';
  drawLine(context, title, 'Inter-SemiBold', 84, LAYOUT.titleY);
  drawLine(context, caption, 'Inter-Regular', 48, LAYOUT.captionY);

  const png = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve));
  if (!png) throw new Error('The canvas could not be encoded as PNG.');
  await saveOrShareFile({
    fileName: `${fileName}.png`,
    mimeType: 'image/png',
    content: new Uint8Array(await png.arrayBuffer()),
  });
}
