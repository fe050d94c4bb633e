import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { buildExpense } from '@niyam/core/testing/wealthBuilders';
import { createFakeServices } from '@niyam/dev/fakes/fakeServices';
import { deleteRow, fillFields, pressControl, renderApp, runAndSettle } from '@niyam/dev/testing/renderApp';

const EXPENSE_LABEL = 'Groceries, ₹500';

const announceText = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

function setKeyboardHeight(height: number) {
  const state = { ...KeyboardController.state(), height, isVisible: height > 0 };
  jest.mocked(useKeyboardState).mockImplementation((selector) => selector?.(state));
}

async function openExpenses() {
  const services = await renderApp({ records: { expenses: [buildExpense()] } });
  await pressControl('Money', 'tab');
  return services;
}

async function openExpenseForm() {
  const services = await openExpenses();
  await pressControl(EXPENSE_LABEL);
  return services;
}

beforeEach(() => setKeyboardHeight(0));

describe('keyboard', () => {
  it('gives an iOS number pad no return key, which would add a second toolbar', async () => {
    await openExpenseForm();

    expect(screen.getByLabelText('Amount')).not.toHaveProp('enterKeyHint');
  });

  it('gives a text keyboard a return key', async () => {
    await openExpenseForm();

    expect(screen.getByLabelText('Note')).toHaveProp('enterKeyHint');
  });

  it('shows a toast above the keyboard', async () => {
    setKeyboardHeight(300);
    await openExpenses();
    await deleteRow(EXPENSE_LABEL);

    expect(screen.getByTestId('toast')).toHaveStyle({ bottom: 316 });
  });
});

describe('screen reader', () => {
  it('announces a field error', async () => {
    await openExpenses();
    await pressControl('Add expense');
    await fillFields({ Amount: '100' });
    await pressControl('Save expense');

    expect(announceText).toHaveBeenLastCalledWith('Choose a category');
  });

  it('announces a failed save', async () => {
    const { storage } = await openExpenseForm();
    await fillFields({ Amount: '100' });
    storage.failNextWrite();
    await pressControl('Save expense');

    expect(announceText).toHaveBeenLastCalledWith(expect.stringContaining('Couldn’t save'));
  });
});

describe('swipeable row', () => {
  it('opens after the system has interrupted a swipe', async () => {
    await openExpenses();
    const row = screen.getByRole('button', { name: EXPENSE_LABEL });
    await runAndSettle(() => fireEvent(row, 'swipeableOpenStartDrag'));
    await runAndSettle(() => fireEvent(row, 'touchStart'));
    await pressControl(EXPENSE_LABEL);

    expect(screen.getByRole('button', { name: 'Save expense' })).toBeOnTheScreen();
  });
});

describe('system UI', () => {
  it('follows the theme', async () => {
    const services = createFakeServices();
    const setTheme = jest.spyOn(services.systemUi, 'setTheme');
    await renderApp({ deviceState: { theme: 'light' } }, services);

    expect(setTheme).toHaveBeenLastCalledWith('light');
  });
});
