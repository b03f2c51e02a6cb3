import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { STUB_SPOTS } from '../../../dev/stub-server/spots';
import { pressButton } from '../../../test/press-controls';
import { installApp } from '../../../test/render-app';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(() => Promise.resolve()) }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'whitecap', extra: { supportEmail: 'help@example.com' } } },
}));

const { torbole } = STUB_SPOTS;
const AD = { kind: 'sponsored', id: 1, text: 'Board hire', url: 'https://example.com/hire' };

async function openHomeWithAd() {
  const app = await installApp();
  app.state.follows.set(torbole.id, null);
  app.state.sponsoredAds.push(AD);
  await app.launchApp();
}

describe('AdBanner', () => {
  it("opens the advertiser's page from a labelled link", async () => {
    await openHomeWithAd();

    fireEvent.press(await screen.findByRole('link', { name: 'Advertisement: Board hire' }));

    expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/hire');
  });

  it('opens the paywall from "Remove ads"', async () => {
    await openHomeWithAd();

    await pressButton('Remove ads');

    expect(await screen.findByText('€24.99 once')).toBeOnTheScreen();
  });

  it('drafts a report that names the ad', async () => {
    await openHomeWithAd();

    await pressButton('Report ad');

    expect(Linking.openURL).toHaveBeenCalledWith(
      'mailto:help@example.com?subject=Report%20of%20ad%201%3A%20Board%20hire',
    );
  });

  it('is separated from a Home card with a warning mark by the search button', async () => {
    await openHomeWithAd();
    await screen.findByText('Board hire');

    const controls = screen.getAllByRole(/button|link/, {
      name: /^Torbole\..*Strong gusts|^Find more spots|^Advertisement/,
    });

    expect(controls).toHaveLength(3);
    expect(controls[1]).toHaveAccessibleName('Find more spots');
  });
});
