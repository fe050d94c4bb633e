import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@niyam/dev/fakes/fakeServices';
import { fillFields, pressControl, renderApp } from '@niyam/dev/testing/renderApp';

it('Reminders without permission: Settings shows the banner and the other features still work', async () => {
  const services = createFakeServices();
  services.notifications.permission = 'denied';
  await renderApp({}, services);
  await pressControl('Settings');
  await pressControl(/^Daily reminder/);
  await fillFields({ 'Reminder time': '8:45' });
  await pressControl('Save reminder');

  expect(await screen.findByRole('button', { name: 'Daily reminder, 8:45 am' })).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/^Notifications are off for Niyam/);

  await pressControl('Back');
  await pressControl(/^Health/);
  await pressControl('Add a glass');

  expect(screen.getByLabelText('Water: 1 of 8 glasses')).toBeOnTheScreen();
});
