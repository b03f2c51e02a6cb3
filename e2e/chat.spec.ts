import { postMessage, sendMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import { completeSignIn } from './support/sign-in';
import { START_TIME } from './support/test-server';

test("check 8: a guest's message is sent after sign-in", async ({ page, device, server, t }) => {
  const spot = await server.getSpot('torbole');
  await device.openApp(`/spot/${spot.id}/chat`);

  await sendMessage(page, t, 'Pizza after the session?');
  await completeSignIn({ page, server, t });

  await expect(page.getByLabel('You, Pizza after the session?')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('');
  const { messages } = await server.sendRequest('GET', `/spots/${spot.id}/messages`);
  expect(messages.at(-1)).toMatchObject({
    text: 'Pizza after the session?',
    author: { displayName: 'Nina' },
  });
});

test('a message that one device flags disappears there when a moderator hides it', async ({
  page,
  device,
  secondDevice,
  server,
}) => {
  const route = `/spot/${(await server.getSpot('torbole')).id}/chat`;
  await secondDevice.signInAs('moderator');
  await secondDevice.openApp(route);
  await device.signInAs('rider');
  await device.openApp(route);
  await page.getByRole('button', { name: 'blue van' }).click();
  await page.getByRole('button', { name: 'Flag message' }).click();

  await secondDevice.page.getByRole('button', { name: 'Review' }).click();
  await secondDevice.page.getByRole('button', { name: 'Hide for everyone' }).click();

  await expect(page.getByText('blue van')).toHaveCount(0);
  await expect(page.getByText('West of the Sarca mouth')).toBeVisible();
});

test('without a WebSocket a new message arrives with the next poll', async ({
  page,
  device,
  secondDevice,
  server,
}) => {
  const spot = await server.getSpot('torbole');
  await page.routeWebSocket('**/events', (socket) => socket.close());
  await device.openApp(`/spot/${spot.id}/chat`);
  await expect(page.getByText('blue van')).toBeVisible();
  await secondDevice.signInAs('pro');
  await postMessage(secondDevice, spot.id, 'Sent during the drop');

  await page.clock.fastForward(15_000);

  await expect(page.getByText('Sent during the drop')).toBeVisible();
});

test('scrolling back loads the page before the newest 50 messages', async ({
  page,
  device,
  server,
  setTime,
}) => {
  const spot = await server.getSpot('urnersee');
  await device.signInAs('rider');
  for (let messageNumber = 1; messageNumber <= 55; messageNumber++) {
    await setTime(new Date(Date.parse(START_TIME) + messageNumber * 60_000).toISOString());
    await postMessage(device, spot.id, `Run ${messageNumber}`);
  }
  await device.openApp(`/spot/${spot.id}/chat`);
  await expect(page.getByText('Run 55')).toBeInViewport();
  await page.getByText('Run 52').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('Run 1', { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 20_000 });
});
