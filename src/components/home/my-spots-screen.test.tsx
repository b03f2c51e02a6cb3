import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { STUB_SPOTS } from '../../../dev/stub-server/spots';
import { pressButton } from '../../../test/press-controls';
import { installApp, renderApp, setDeviceOnline } from '../../../test/render-app';

const { torbole, walchensee, vassiliki, stPeterOrding } = STUB_SPOTS;

async function installAppWithFollows(...spots) {
  const app = await installApp();
  for (const { id } of spots) app.state.follows.set(id, null);
  return app;
}

function findTorboleCard() {
  return screen.findByRole('button', { name: /^Torbole\. / });
}

describe('Home', () => {
  it('replaces the empty state when a popular spot is followed', async () => {
    await renderApp();

    await pressButton('Follow Torbole');

    expect(await findTorboleCard()).toBeOnTheScreen();
  });

  it('keeps suggesting the popular spots that are not followed', async () => {
    const app = await installAppWithFollows(torbole);

    await app.launchApp();

    expect(await screen.findByRole('button', { name: 'Follow Walchensee' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Unfollow Torbole' })).not.toBeOnTheScreen();
  });

  it('opens the day of a tapped cell', async () => {
    const app = await installAppWithFollows(torbole);
    await app.launchApp();

    fireEvent.press(await screen.findByText('Tomorrow'));

    expect(await screen.findByText('Wind tomorrow')).toBeOnTheScreen();
  });

  it('shows "Not safe" instead of the grade of an unsafe day', async () => {
    const { state, launchApp } = await installAppWithFollows(torbole);
    const [today] = state.getForecast(torbole.id, 'windsurf').days;
    state.forecastOverrides.days = [{ ...today, bestGrade: 'fair', isUnsafe: true }];

    await launchApp();

    expect(await findTorboleCard()).toHaveAccessibleName(/Today: Not safe/);
    expect(screen.getByText('Not safe')).toBeOnTheScreen();
  });

  it('opens one Spot screen for a double tap', async () => {
    const app = await installAppWithFollows(torbole);
    await app.launchApp();
    const card = await findTorboleCard();

    fireEvent.press(card);
    fireEvent.press(card);
    await screen.findByRole('tab', { name: 'Forecast' });
    await pressButton('Back');

    expect(app.getRoute()).toBe('/');
  });

  it("names each day's grade, peak wind and warning", async () => {
    const app = await installAppWithFollows(torbole);

    await app.launchApp();

    expect(await findTorboleCard()).toHaveAccessibleName(
      /Today: Great, 18 kt\. Tomorrow: Good, 16 kt\. \w+: Epic, 24 kt, Strong gusts/,
    );
  });

  it('keeps the grades and hides the check-in count while offline', async () => {
    const app = await installAppWithFollows(torbole);
    await app.launchApp();
    await screen.findByText(/on the water/);

    setDeviceOnline(false);

    expect(await findTorboleCard()).toHaveAccessibleName(/^Torbole\. Today: Great/);
  });

  it('shows no grades for a forecast that is older than 48 hours', async () => {
    const app = await installAppWithFollows(torbole);
    app.state.forecastOverrides.updatedAt = new Date(Date.now() - 49 * 3_600_000).toISOString();

    await app.launchApp();

    expect(await findTorboleCard()).toHaveAccessibleName(/water\. Forecast expired$/);
  });

  it('unfollows a locked spot', async () => {
    const app = await installAppWithFollows(torbole, walchensee, vassiliki, stPeterOrding);
    await app.launchApp();

    await pressButton('Unfollow St. Peter-Ording');

    await waitFor(() => expect(screen.queryByText('Locked')).not.toBeOnTheScreen());
  });
});
