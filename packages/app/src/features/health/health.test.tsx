import type { StorageSeed } from '@niyam/dev/sampleData/seedStorage';

import { screen } from '@testing-library/react-native';

import { buildGymSession, buildHealthEntry } from '@niyam/core/testing/wealthBuilders';
import { deleteRow, fillFields, pressControl, renderApp } from '@niyam/dev/testing/renderApp';

async function openHealth(records: StorageSeed['records'] = {}) {
  await renderApp({ records });
  await pressControl(/^Health/);
}

describe('Health', () => {
  it.each([
    ['Add a glass', 'Water: 6 of 8 glasses'],
    ['Remove a glass', 'Water: 4 of 8 glasses'],
  ])('changes the water count on "%s"', async (button, expected) => {
    await openHealth({ healthEntries: [buildHealthEntry('water', 5)] });
    await pressControl(button);

    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  });

  it('names the limit at a 31st glass', async () => {
    await openHealth({ healthEntries: [buildHealthEntry('water', 30)] });
    await pressControl('Add a glass');

    expect(screen.getByText('The limit is 30 glasses a day.')).toBeOnTheScreen();
  });

  it('charts steps entered for an earlier day', async () => {
    await openHealth();
    await pressControl('Previous day');
    await pressControl('Enter steps');
    await fillFields({ Steps: '6240' });
    await pressControl('Save steps');
    await pressControl('Steps');

    expect(screen.getByRole('button', { name: 'Yesterday: 6,240 steps' })).toBeOnTheScreen();
  });

  it('measures progress against an edited target', async () => {
    await openHealth();
    await pressControl('Daily targets');
    await fillFields({ 'Water target': '10' });
    await pressControl('Save targets');

    expect(await screen.findByLabelText('Water: 0 of 10 glasses')).toBeOnTheScreen();
  });

  it('edits a workout', async () => {
    await openHealth({ gymSessions: [buildGymSession()] });
    await pressControl(/^Push day/);
    await fillFields({ Duration: '60' });
    await pressControl('Save workout');

    expect(await screen.findByRole('button', { name: 'Push day, Today, 60 min' })).toBeOnTheScreen();
  });

  it('deletes a workout', async () => {
    await openHealth({ gymSessions: [buildGymSession()] });
    await deleteRow(/^Push day/);

    expect(screen.getByText(/^No workouts yet/)).toBeOnTheScreen();
  });
});
