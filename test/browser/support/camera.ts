import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { test as baseTest } from './fixtures';

const FRAME_SIZE = 720;
const NEUTRAL_CHROMA = 128;

/** A one-frame greyscale video in the YUV4MPEG2 format that Chromium's fake capture device plays in a loop. */
async function encodeVideo(png: Buffer) {
  const luma = await sharp(png)
    .flatten({ background: 'white' })
    .resize(FRAME_SIZE, FRAME_SIZE, { fit: 'contain', background: 'white' })
    .greyscale()
    .raw()
    .toBuffer();
  const header = `YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA)]);
}

interface CameraFixtures {
  /** Grants the camera permission and makes the camera show `png`. Call it before the scanner opens. */
  setCameraImage: (png: Buffer) => Promise<void>;
}

/** The standard fixtures, in a Chromium that has a fake camera. */
export const test = baseTest.extend<CameraFixtures, { videoPath: string }>({
  videoPath: [
    async ({}, provide) => {
      const directory = await mkdtemp(path.join(os.tmpdir(), 'bellcote-camera-'));
      const videoPath = path.join(directory, 'camera.y4m');
      // Chromium lists the device only if the file is a valid video.
      const blankImage = sharp({ create: { width: 1, height: 1, channels: 3, background: 'grey' } });
      await writeFile(videoPath, await encodeVideo(await blankImage.png().toBuffer()));
      await provide(videoPath);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: ({ launchOptions, videoPath }, provide) =>
    provide({
      ...launchOptions,
      args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoPath}`],
    }),

  setCameraImage: ({ context, videoPath }, provide) =>
    provide(async (png) => {
      await writeFile(videoPath, await encodeVideo(png));
      await context.grantPermissions(['camera']);
    }),
});
