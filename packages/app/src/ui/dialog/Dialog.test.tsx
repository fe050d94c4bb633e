import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';

import { buildExpense } from '@niyam/core/testing/wealthBuilders';
import { pressControl, renderApp, runAndSettle } from '@niyam/dev/testing/renderApp';

// Unlike the preset's mock, the real component waits for iOS to report the dismissal.
jest.unmock('react-native/Libraries/Modal/Modal');

/** Confirms the deletion of an expense, and returns the native modal once it has been told to hide. */
async function confirmDeletion() {
  await renderApp({ records: { expenses: [buildExpense()] } });
  await pressControl('Money', 'tab');
  await pressControl('Groceries, ₹500');
  await pressControl('Delete expense');
  await pressControl('Delete');
  return waitFor(() => screen.root.find(({ type, props }) => typeof type === 'string' && props.visible === false));
}

async function openTagDialog() {
  await renderApp();
  await pressControl('Log trade');
  await pressControl('New tag');
}

describe('Dialog', () => {
  it('does not continue before iOS has dismissed it', async () => {
    await confirmDeletion();
    await runAndSettle(() => undefined);

    expect(screen.queryByText('Expense deleted', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  it('continues once iOS has dismissed it', async () => {
    const nativeModal = await confirmDeletion();
    await runAndSettle(() => fireEvent(nativeModal, 'dismiss'));

    expect(await screen.findByText('Expense deleted')).toBeOnTheScreen();
  });

  it('closes the keyboard of the screen behind it', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await openTagDialog();

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('focuses its autoFocus field once it is shown', async () => {
    const focusInput = jest.spyOn(TextInput.prototype, 'focus').mockClear();
    await openTagDialog();

    await waitFor(() => expect(focusInput).toHaveBeenCalledTimes(1));
  });
});
