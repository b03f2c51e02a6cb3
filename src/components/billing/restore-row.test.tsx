import { screen } from '@testing-library/react-native';

import { createFakeProBilling } from '../../../test/fake-pro-billing';
import { pressButton } from '../../../test/press-controls';
import { renderApp } from '../../../test/render-app';

describe('Restore purchase in Settings', () => {
  it('changes the plan to Pro', async () => {
    const proBilling = createFakeProBilling({ purchaseId: '1' });
    await renderApp({ route: '/settings', login: 'rider', services: { proBilling } });
    await screen.findByText('Free, 0 of 3 spots');

    await pressButton('Restore purchase');

    expect(await screen.findByText('Whitecap Pro is unlocked.')).toBeOnTheScreen();
    expect(screen.getByText('Pro')).toBeOnTheScreen();
    expect(screen.queryByText('Get Whitecap Pro')).not.toBeOnTheScreen();
  });

  it('says when the store has no purchase', async () => {
    await renderApp({ route: '/settings', login: 'rider' });

    await pressButton('Restore purchase');

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });
});
