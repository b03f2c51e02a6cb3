import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { STUB_SPOTS } from '../../../dev/stub-server/spots';
import { pressButton } from '../../../test/press-button';
import { installApp } from '../../../test/render-app';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(() => Promise.resolve()) }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'whitecap', extra: { supportEmail: 'help@example.com' } } },
}));

const { torbole } = STUB_SPOTS;
const AD = { kind: 'sponsored', id: 1, text: 'Board hire', url: 'https://example.com/hire' };

async function installWithAd({ warningTypes }) {
  const app = await installApp();
  const { days } = app.state.getForecast(torbole.id, 'windsurf');
  app.state.forecastOverrides.days = days.map((day) => ({ ...day, warningTypes }));
  app.state.follows.set(torbole.id, null);
  app.state.sponsoredAds.push(AD);
  return app;
}

describe('AdBanner', () => {
  it("opens the advertiser's page from a labelled link", async () => {
    const app = await installWithAd({ warningTypes: [] });
    await app.launchApp();

    fireEvent.press(await screen.findByRole('link', { name: 'Advertisement: Board hire' }));

    expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/hire');
  });

  it('opens the paywall from "Remove ads"', async () => {
    const app = await installWithAd({ warningTypes: [] });
    await app.launchApp();

    await pressButton('Remove ads');

    expect(await screen.findByText('€24.99 once')).toBeOnTheScreen();
  });

  it('drafts a report that names the ad', async () => {
    const app = await installWithAd({ warningTypes: [] });
    await app.launchApp();

    await pressButton('Report ad');

    expect(Linking.openURL).toHaveBeenCalledWith(
      'mailto:help@example.com?subject=Report%20of%20ad%201%3A%20Board%20hire',
    );
  });

  it('is absent under a Home card with a warning mark, even when it has loaded', async () => {
    const app = await installWithAd({ warningTypes: ['strong_gusts'] });
    await app.launchApp(`/spot/${torbole.id}`);
    await screen.findByText('Board hire');

    await pressButton('Back');

    await screen.findByRole('button', { name: /^Torbole\..*Strong gusts/ });
    expect(screen.queryByText('Board hire')).not.toBeOnTheScreen();
  });
});
