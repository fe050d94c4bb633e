import { screen } from '@testing-library/react-native';

import { fillFields, pressControl, renderApp, restartApp } from '@niyam/dev/testing/renderApp';

async function openSetup() {
  const services = await renderApp({ scenario: 'fresh' });
  await pressControl('Get started');
  return services;
}

describe('Onboarding', () => {
  it('offers the default rules', async () => {
    await openSetup();

    expect(screen.getByLabelText('Daily trade limit')).toHaveDisplayValue('5');
    expect(screen.getByLabelText('Revenge window')).toHaveDisplayValue('15');
    expect(screen.getByLabelText('Default goal allocation')).toHaveDisplayValue('10');
  });

  it('refuses a daily trade limit of 0', async () => {
    await openSetup();
    await fillFields({ 'Daily trade limit': '0' });
    await pressControl('Start my journal');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 1 to 1,000');
  });

  it('opens on Home after a restart once it is finished', async () => {
    const services = await openSetup();
    await pressControl('Start my journal');
    await restartApp(services);

    expect(screen.getByText('Today’s net P&L')).toBeOnTheScreen();
  });
});
