import type { PreviewOptions } from '@niyam/dev/preview/previewServices';
import type { StorageSeed } from '@niyam/dev/sampleData/seedStorage';
import type { AppDriver } from './appDriver';

/** Long enough for a ring to fill and a canvas to redraw at a new size. */
const SETTLE_TIME_MS = 650;

/** The last variant restores the default viewport for the steps that follow. */
const VARIANTS = [
  { name: 'narrow', colorScheme: 'dark', width: 320, height: 700, fontScale: 1.3 },
  { name: 'light', colorScheme: 'light', width: 430, height: 932, fontScale: 1 },
  { name: 'dark', colorScheme: 'dark', width: 390, height: 844, fontScale: 1 },
] as const;

/** Opens the app with a phone's safe-area insets, and with the System theme so that `captureScreen` can switch it. */
export async function openForScreenshots(app: AppDriver, seed: StorageSeed = {}, options?: PreviewOptions) {
  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 36, bottom: 16 } });
  await app.openApp({ ...seed, deviceState: { theme: 'system', ...seed.deviceState } }, options);
}

/** Writes screenshots/{narrow,light,dark}/{name}.png. */
export async function captureScreen({ page }: AppDriver, name: string) {
  for (const { name: variantName, colorScheme, fontScale, ...viewport } of VARIANTS) {
    await page.evaluate((scale) => window.setFontScale(scale), fontScale);
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
  }
}
