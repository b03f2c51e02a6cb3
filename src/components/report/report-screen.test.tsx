import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { STUB_SPOTS } from '../../../dev/stub-server/spots';
import { installForecastApp, setClock } from '../../../test/forecast-app';
import { memoryAsyncStorage } from '../../../test/memory-async-storage';
import { pressButton, pressRadio } from '../../../test/press-controls';
import { setDeviceOnline } from '../../../test/render-app';
import { buildQueuedReport } from '../../../test/report-builders';
import { completeSignIn } from '../../../test/sign-in';

const spotId = STUB_SPOTS.torbole.id;
const route = `/spot/${spotId}/report`;

async function openReportTab(options) {
  const app = await installForecastApp({ login: 'rider', ...options });
  await app.launchApp(route);
  await screen.findByText('No reports yet');
  return app;
}

const pressSend = () => userEvent.press(screen.getByRole('button', { name: 'Send report' }));

async function sendPresetReport() {
  await pressRadio('18 knots');
  await pressSend();
}

const waitUntilSent = () => screen.findByText('Report sent. Thank you!');

afterEach(() => jest.restoreAllMocks());

describe('form', () => {
  it('sends 19 kt in three taps', async () => {
    const { state } = await openReportTab();

    await pressRadio('18 knots');
    await pressButton('More wind');
    await pressSend();

    await waitUntilSent();
    expect(state.reports).toMatchObject([{ windKt: 19, dirDeg: null, source: 'voluntary' }]);
  });

  it('sends one report of 0 kt for a double tap on "No wind"', async () => {
    const { state } = await openReportTab();
    const button = screen.getByRole('button', { name: 'No wind' });
    jest.spyOn(performance, 'now').mockReturnValue(0);
    setDeviceOnline(false);

    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('1 report queued');
    setDeviceOnline(true);

    await waitUntilSent();
    expect(state.reports).toMatchObject([{ windKt: 0 }]);
  });

  it('shows an error for gusts below the wind', async () => {
    await openReportTab();
    await pressButton('Add gusts');
    fireEvent.changeText(screen.getByLabelText('Gusts'), '12');

    await sendPresetReport();

    expect(screen.getByText('Gusts can’t be weaker than the wind.')).toBeOnTheScreen();
  });

  it("sends a guest's report in their unit after sign-in", async () => {
    const { state } = await openReportTab({ login: undefined, settings: { windUnit: 'ms' } });
    fireEvent.changeText(screen.getByLabelText('Wind in metres per second'), '7,5');
    await pressButton('Add direction');
    await pressRadio('N');
    await pressButton('Add a note');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Choppy');

    await pressSend();
    await completeSignIn();

    await waitUntilSent();
    expect(state.reports).toMatchObject([{ windKt: 14.6, dirDeg: 0, note: 'Choppy' }]);
  });

  it.each([
    ['2027-07-15T08:00:00Z', '18'],
    ['2027-07-15T08:15:00Z', ''],
  ])(
    'at %s restores a draft of 07:41 with its note and the speed "%s"',
    async (time, expectedSpeed) => {
      const { launchApp } = await openReportTab();
      await pressRadio('18 knots');
      await pressButton('Add a note');
      fireEvent.changeText(screen.getByLabelText('Note'), 'Choppy');
      await pressButton('Back');

      setClock(time);
      await launchApp(route);

      expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Choppy');
      expect(screen.getByLabelText('Wind in knots')).toHaveDisplayValue(expectedSpeed);
    },
  );

  it('keeps the input when the report cannot be stored', async () => {
    await openReportTab();
    jest.spyOn(console, 'warn').mockReturnValue();
    jest.spyOn(memoryAsyncStorage, 'setItem').mockRejectedValue(new Error('disk is full'));

    await sendPresetReport();

    expect(await screen.findByText(/couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Wind in knots')).toHaveDisplayValue('18');
  });
});

describe('queue', () => {
  it('sends a queued report from Home after a restart', async () => {
    const { state, launchApp } = await openReportTab();
    state.switches.refusalStatus = 503;
    await sendPresetReport();
    await screen.findByText('Queued');

    state.switches.refusalStatus = null;
    await launchApp('/');

    await waitUntilSent();
    expect(state.reports).toMatchObject([{ windKt: 18 }]);
  });

  it('keeps a queued report through a 401 and sends it after the next sign-in', async () => {
    const { state } = await openReportTab();
    setDeviceOnline(false);
    await sendPresetReport();
    await screen.findByText('Queued');

    state.userIdsByToken.clear();
    setDeviceOnline(true);
    await completeSignIn();

    await waitUntilSent();
    expect(state.reports).toMatchObject([{ windKt: 18 }]);
  });

  it('shows why a report that waited 4 hours was not sent, until it is dismissed', async () => {
    await openReportTab();
    setDeviceOnline(false);
    await sendPresetReport();
    await screen.findByText('Queued');

    setClock('2027-07-15T11:41:00Z');
    setDeviceOnline(true);
    const reason = await screen.findByText('It was more than 3 hours old when it reached us.');
    await pressButton('Dismiss report');

    expect(reason).not.toBeOnTheScreen();
  });
});

it('loads the reports after the first 10 on request', async () => {
  const { state, launchApp } = await installForecastApp();
  for (let windKt = 1; windKt <= 11; windKt++) {
    state.reports.push({ ...buildQueuedReport(`${windKt}`).report, spotId, author: null, windKt });
  }
  await launchApp(route);

  await pressButton('Show older reports');

  expect(await screen.findByText('11 kt')).toBeOnTheScreen();
});

describe('rating', () => {
  it("saves a guest's rating after sign-in", async () => {
    await openReportTab({ login: undefined });

    await pressRadio('4 of 5 stars');
    await completeSignIn();

    await screen.findByText('Rating saved. Thank you!');
    expect(await screen.findByRole('radio', { checked: true })).toHaveAccessibleName(
      '4 of 5 stars',
    );
  });

  it('clears the stars and shows the error when the server refuses', async () => {
    const { state } = await openReportTab();
    await screen.findByText('Way off');
    state.switches.refusalStatus = 429;

    await pressRadio('4 of 5 stars');

    expect(await screen.findByText('Slow down a little, then try again.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '4 of 5 stars' })).not.toBeChecked();
  });
});
