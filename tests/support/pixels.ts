import type { Locator } from '@playwright/test';

/** Counts the pixels of `hexColor` in a screenshot of `target`, which is how a test sees what a canvas drew. */
export async function countPixels(target: Locator, hexColor: string): Promise<number> {
  const imageUrl = `data:image/png;base64,${(await target.screenshot()).toString('base64')}`;
  const channels = [...Buffer.from(hexColor.slice(1), 'hex')];
  return target.page().evaluate(
    async ({ url, expectedChannels }) => {
      const bitmap = await createImageBitmap(await (await fetch(url)).blob());
      const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')!;
      context.drawImage(bitmap, 0, 0);
      const { data } = context.getImageData(0, 0, bitmap.width, bitmap.height);
      let pixelCount = 0;
      for (let offset = 0; offset < data.length; offset += 4) {
        if (expectedChannels.every((channel, index) => Math.abs(data[offset + index]! - channel) <= 2)) pixelCount++;
      }
      return pixelCount;
    },
    { url: imageUrl, expectedChannels: channels },
  );
}
