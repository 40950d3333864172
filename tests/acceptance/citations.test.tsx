import { screen } from 'expo-router/testing-library';

import { fillCitation } from '../support/citationEntry';
import { pickDate, press, renderApp } from '../support/renderApp';

test('acceptance 2: a citation received on 2025-06-30 is due on 2025-07-22', async () => {
  await renderApp({ today: '2025-07-09' });

  await press('Add citation');
  await fillCitation({ receivedOn: '2025-06-30' });
  await press('Save');

  expect(screen.getByText('Skipped: weekends and Independence Day (Jul 4).')).toBeOnTheScreen();
  expect(screen.getAllByText('Tue, Jul 22')).not.toHaveLength(0);
  expect(screen.getByText('9 working days left')).toBeOnTheScreen();
});

test('acceptance 12: a received date before the issue date shows an inline error and saves nothing', async () => {
  const app = await renderApp({ url: '/citation/new' });

  await pickDate('Issue date', '2025-07-07');
  await pickDate('Received date', '2025-07-01');
  await press('Save');

  expect(screen.getByText("The received date can't be before the issue date.")).toBeOnTheScreen();
  expect((await app.relaunch()).getRecords().citationRecords.size).toBe(0);
});
