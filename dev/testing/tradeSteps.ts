import { screen, waitFor } from '@testing-library/react-native';

import { fillFields, pressControl } from './renderApp';

export async function openTradesSegment(segment: 'Journal' | 'Stats' | 'Calendar' | 'Discipline') {
  await pressControl('Trades', 'tab');
  await pressControl(segment, 'tab');
}

/** Presses a form's save button and waits until the form has closed. */
export async function saveForm(buttonName = 'Save trade') {
  await pressControl(buttonName);
  await waitFor(() => expect(screen.queryByLabelText(buttonName)).not.toBeOnTheScreen());
}

/** Logs a NIFTY option trade from Home, and returns there. `textByLabel` holds the form's text fields. */
export async function logTrade(textByLabel: Record<string, string>, side: 'Long' | 'Short' = 'Long') {
  await pressControl('Log trade');
  await pressControl(side, 'radio');
  await fillFields({ Strike: '26300', ...textByLabel });
  await saveForm();
}
