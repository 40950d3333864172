import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { addCalendarDays, toLocalInstant } from '../src/domain/isoDate';
import { getWidgetEntry } from '../src/domain/widgetSnapshot';
import { WRITE_DELAY_MS } from '../src/state/widgets';
import { buildCaseEvent, buildCitationRecord, buildRecords } from '../dev/builders';
import { TEST_TODAY } from './support/coreState';
import { advanceTime, press, renderApp } from './support/renderApp';

describe('the snapshot', () => {
  const contested = buildCitationRecord({}, [{ dueOn: '2025-08-05' }]);
  const hearing = buildCaseEvent([contested], { type: 'hearing', eventOn: '2025-08-28' });
  const records = buildRecords([contested, buildCitationRecord({ receivedOn: '2025-07-07' })], {
    caseEvents: [hearing],
  });

  async function launchAndReadSnapshot() {
    const app = await renderApp({ records, isPro: true });
    await advanceTime(WRITE_DELAY_MS);
    return { app, snapshot: app.services.widgets.snapshot! };
  }

  test("written on one day equals the app's countdown card on each of the next 60 days", async () => {
    const { app, snapshot } = await launchAndReadSnapshot();
    const shownLabels = new Set<string>();

    for (let dayOffset = 0; dayOffset <= 60; dayOffset += 1) {
      const day = addCalendarDays(TEST_TODAY, dayOffset);
      app.services.clock.setNow(toLocalInstant(day));
      await act(async () => app.services.lifecycle.setStatus('active'));

      // The widget puts an overdue abatement ahead of an upcoming date that is not a contest deadline.
      const { primary, secondary } = getWidgetEntry(snapshot, day);
      const isCardSecond = primary.label === 'Abatement overdue' && !secondary?.label.endsWith('overdue');
      const { label, headline, detail } = isCardSecond ? secondary! : primary;
      expect(screen.getByLabelText(new RegExp(`^[A-Za-z ]+, ${headline}, ${detail}$`))).toBeOnTheScreen();
      shownLabels.add(label);
    }

    expect([...shownLabels]).toEqual([
      'Contest deadline',
      'Abatement due',
      'Certification due',
      'Hearing',
      'Abatement overdue',
    ]);
  });

  test("has a link that opens the deadline's citation", async () => {
    const { app, snapshot } = await launchAndReadSnapshot();

    const nextApp = await app.relaunch(new URL(getWidgetEntry(snapshot, TEST_TODAY).primary.url).pathname);

    expect(nextApp.getPathname()).toBe(`/citation/${contested.citation.id}`);
    expect(screen.getByText('9 working days left')).toBeOnTheScreen();
  });
});

describe('the Widgets screen', () => {
  const url = '/settings/widgets';
  const records = buildRecords([buildCitationRecord({}, [{ dueOn: '2025-07-14' }])]);
  const CONTEST_PREVIEW = 'Widget preview. Contest deadline, Tue, Jul 22, 9 working days left';

  test("previews the user's contest deadline and next abatement", async () => {
    await renderApp({ url, records, isPro: true });

    expect(
      screen.getByRole('img', { name: `${CONTEST_PREVIEW}. Abatement due, Mon, Jul 14, 5 days left` }),
    ).toBeOnTheScreen();
  });

  test('previews nothing due without records', async () => {
    await renderApp({ url, isPro: true });

    expect(screen.getByRole('img', { name: /Nothing due/ })).toBeOnTheScreen();
  });

  test('makes no offer to a Pro user', async () => {
    await renderApp({ url, records, isPro: true });

    expect(screen.queryByRole('button', { name: 'Get widgets with Pro' })).toBeNull();
  });

  test("the free tier previews the user's dates and leads to the Paywall", async () => {
    const app = await renderApp({ url, records });
    expect(screen.getByRole('img', { name: /Tue, Jul 22/ })).toBeOnTheScreen();

    await press('Get widgets with Pro');

    expect(app.getPathname()).toBe('/paywall');
  });

  if (Platform.OS === 'ios') {
    test('shows the Home Screen steps first', async () => {
      await renderApp({ url, isPro: true });

      expect(screen.getByText(/Tap Edit, then Add Widget/)).toBeOnTheScreen();
    });

    test('switches the picture and the steps to the Lock Screen', async () => {
      await renderApp({ url, records, isPro: true });

      await press('Lock Screen');

      expect(screen.getByRole('img', { name: CONTEST_PREVIEW })).toBeOnTheScreen();
      expect(screen.getByText(/tap Customize/)).toBeOnTheScreen();
    });
  } else {
    test('shows the Android steps and promises no lock screen widget', async () => {
      await renderApp({ url, isPro: true });

      expect(screen.getByText('Tap Widgets and find CiteClock.')).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: 'Lock Screen' })).toBeNull();
    });
  }
});
