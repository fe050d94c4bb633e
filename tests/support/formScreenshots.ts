import type { AppDriver } from './appDriver';

import { captureScreen } from './screenshots';

export const LONG_NAME = 'Higher education abroad for both children, with living costs';
/** ₹12,34,56,789.50. */
export const LONG_AMOUNT = 12_34_56_789_50;

interface FormSteps {
  submitLabel: string;
  /** Replaces the invalid values that the form holds when it is captured first. */
  fillValidValues: () => Promise<void>;
}

/** Captures an open, invalid form with its field errors, then after a failed write, then while saving. */
export async function captureFormStates(app: AppDriver, name: string, { submitLabel, fillValidValues }: FormSteps) {
  await app.pressControl(submitLabel);
  await captureScreen(app, `${name}-field-error`);
  await fillValidValues();
  await app.failNextWrite();
  await app.pressControl(submitLabel);
  await captureScreen(app, `${name}-failed-write`);
  await app.pauseWrites();
  await app.pressControl(submitLabel);
  await captureScreen(app, `${name}-saving`);
}
