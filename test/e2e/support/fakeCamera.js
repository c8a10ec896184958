import { writeFile } from 'node:fs/promises';
import bwipjs from 'bwip-js';
import { chromiumPath } from '../../../dev/printer/chromium.js';
import { test as baseTest } from './fixtures.js';

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const MARGIN = 100;

/** Returns `{rows, moduleWidth, moduleHeight}`, where a truthy entry of `rows` is a black module. */
function encodeSymbol(symbology, text) {
  const [{ sbs: runLengths, pixs: modules, pixx: size }] = bwipjs.raw(symbology, text, {});
  if (runLengths) {
    const row = runLengths.flatMap((length, index) => Array(length).fill(index % 2 === 0));
    return { rows: [row], moduleWidth: 4, moduleHeight: 240 };
  }
  const rows = Array.from({ length: size }, (_, index) => modules.slice(index * size, (index + 1) * size));
  return { rows, moduleWidth: 8, moduleHeight: 8 };
}

function encodeY4mVideo({ rows, moduleWidth, moduleHeight }) {
  const luma = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, 255);
  for (let y = 0; y < FRAME_HEIGHT; y += 1) {
    const row = rows[Math.floor((y - MARGIN) / moduleHeight)];
    for (let x = 0; x < FRAME_WIDTH; x += 1) {
      if (row?.[Math.floor((x - MARGIN) / moduleWidth)]) luma[y * FRAME_WIDTH + x] = 0;
    }
  }
  const header = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, 128)]);
}

export const test = baseTest.extend({
  /** Like `openApp`, in a browser whose camera shows `barcode`: `{symbology, text}`. */
  async openAppWithCamera({ openApp, playwright }, provide, testInfo) {
    let customBrowser;
    await provide(async ({ barcode, ...options }) => {
      const videoPath = testInfo.outputPath('camera.y4m');
      await writeFile(videoPath, encodeY4mVideo(encodeSymbol(barcode.symbology, barcode.text)));
      customBrowser = await playwright.chromium.launch({
        executablePath: chromiumPath(),
        args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoPath}`],
      });
      return openApp({ contextOptions: { permissions: ['camera'] }, customBrowser, ...options });
    });
    await customBrowser?.close();
  },
});
