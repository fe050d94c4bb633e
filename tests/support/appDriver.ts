import type { Locator, Page } from '@playwright/test';
import type { PreviewOptions } from '@niyam/dev/preview/previewServices';
import type { StorageSeed } from '@niyam/dev/sampleData/seedStorage';

import { parseIstTime } from '@niyam/core/testing/time';

type Role = Parameters<Page['getByRole']>[0];

/** Drives one device: the app in one browser context. */
export class AppDriver {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** By default the app's clock is frozen at 15:00 IST on Tuesday 19 January 2027. */
  async openApp(seed: StorageSeed = {}, options: PreviewOptions = { nowMs: parseIstTime('15:00') }) {
    await this.page.addInitScript({ content: `window.previewOptions = ${JSON.stringify({ ...options, seed })}` });
    await this.page.goto(`/app.html?scenario=${seed.scenario ?? 'empty'}`);
    await this.page.getByRole('heading').first().waitFor();
  }

  /** A string `name` must match the whole label. */
  getControl(name: string | RegExp, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getField(label: string): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  /** The first match on the current screen. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true })
      .first();
  }

  /** A `Figure` or `FigureRow`, by its label: "Win rate: 100%". */
  getFigure(label: string | RegExp): Locator {
    return this.getControl(label, 'group');
  }

  async pressControl(name: string | RegExp, role: Role = 'button') {
    await this.getControl(name, role).first().click();
  }

  async fillFields(textByLabel: Record<string, string>) {
    for (const [label, text] of Object.entries(textByLabel)) {
      await this.getField(label).fill(text);
      await this.getField(label).blur();
    }
  }

  /** Drags horizontally through the middle of `target`, between two fractions of its width. */
  async dragAcross(target: Locator, fromRatio: number, toRatio: number) {
    await target.hover();
    const box = (await target.boundingBox())!;
    const y = box.y + box.height / 2;
    await this.page.mouse.move(box.x + box.width * fromRatio, y);
    await this.page.mouse.down();
    await this.page.mouse.move(box.x + box.width * toRatio, y, { steps: 12 });
    await this.page.mouse.up();
  }

  async failNextWrite() {
    await this.page.evaluate(() => window.previewServices.storage.failNextWrite());
  }

  /** Leaves every later write pending, which keeps a form in its saving state. */
  async pauseWrites() {
    await this.page.evaluate(() => void window.previewServices.storage.pauseWrites());
  }

  async setOnline(isOnline: boolean) {
    await this.page.evaluate((value) => window.previewServices.connectivity.setOnline(value), isOnline);
  }
}
