import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { STUB_SPOTS } from '../../../dev/stub-server/spots';
import { pressButton, pressTab } from '../../../test/press-controls';
import { installApp, setDeviceOnline } from '../../../test/render-app';
import { buildQueuedReport } from '../../../test/report-builders';

const spotId = STUB_SPOTS.torbole.id;
const CHAT_ROUTE = `/spot/${spotId}/chat`;

/** Opens a chat that holds one message by Lena. */
async function openChat(login: 'rider' | 'moderator' = 'rider') {
  const app = await installApp({ login });
  const message = app.state.addMessage({ spotId, text: 'Ora is in' });
  await app.launchApp(CHAT_ROUTE);
  await screen.findByText('Ora is in');
  return {
    ...app,
    message,
    listTexts: () => app.state.listMessages(spotId).map(({ text }) => text),
  };
}

const enterDraft = (text: string) => userEvent.paste(screen.getByLabelText('Message'), text);
const waitForTextRemoval = (text: string) =>
  waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());

describe('sending', () => {
  it('keeps a rate-limited message and sends it once on a retry', async () => {
    const { state, listTexts } = await openChat();
    await enterDraft('5.3 or 4.7?');
    state.switches.refusalStatus = 429;
    await pressButton('Send');
    await screen.findByText('Not sent. Slow down a little.');
    state.switches.refusalStatus = null;

    await pressButton('Send again');

    expect(await screen.findByLabelText(/^You, 5.3 or 4.7\?/)).toBeOnTheScreen();
    expect(listTexts()).toEqual(['Ora is in', '5.3 or 4.7?']);
  });

  it('keeps the draft and a failed message across a restart', async () => {
    const { state, launchApp } = await openChat();
    await enterDraft('First');
    state.switches.refusalStatus = 503;
    await pressButton('Send');
    await screen.findByText('Not sent');
    await enterDraft('Second');
    state.switches.refusalStatus = null;

    await launchApp(CHAT_ROUTE);

    expect(await screen.findByText('First')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Second');
  });

  it('names the excess length of a long draft and does not send it', async () => {
    await openChat();

    await enterDraft('a'.repeat(1003));

    expect(screen.getByText('That’s 3 characters too long.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('disables sending with a message while offline', async () => {
    await openChat();
    await enterDraft('Anyone out?');

    setDeviceOnline(false);

    expect(screen.getByText('Chat needs a connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('reading', () => {
  it("removes a deleted author's name from a loaded message", async () => {
    const { message } = await openChat();
    setDeviceOnline(false);
    message.author = null;

    setDeviceOnline(true);

    expect(await screen.findByText('Former rider')).toBeOnTheScreen();
  });

  it('catches up on messages and removals after being offline', async () => {
    const { state, message } = await openChat();
    setDeviceOnline(false);
    state.addMessage({ spotId, text: 'Missed' });
    state.hideMessage(message.id);

    setDeviceOnline(true);

    expect(await screen.findByText('Missed')).toBeOnTheScreen();
    expect(screen.queryByText('Ora is in')).not.toBeOnTheScreen();
  });

  it('replaces the empty state with a live message', async () => {
    const { state, launchApp } = await installApp();
    await launchApp(CHAT_ROUTE);
    await screen.findByText('No messages yet');

    state.addMessage({ spotId, text: 'Glassy', author: null });

    expect(await screen.findByRole('button', { name: /^Former rider, Glassy/ })).toBeOnTheScreen();
  });
});

describe('message actions', () => {
  it('flags a message after a long press', async () => {
    const { state, message } = await openChat();

    await userEvent.longPress(screen.getByRole('button', { name: /^Lena, Ora is in/ }));
    await pressButton(/Flag message/);

    await screen.findByText('Thanks. A moderator will take a look.');
    expect([...state.flaggedMessageIds]).toEqual([message.id]);
  });

  it("hides a blocked user's stored and live messages", async () => {
    const { state } = await openChat();
    await pressButton(/^Lena, Ora is in/);
    await pressButton(/Block Lena/);
    await waitForTextRemoval('Ora is in');

    state.addMessage({ spotId, text: 'Lena again' });
    state.addMessage({ spotId, text: 'Someone else', author: null });

    await screen.findByText('Someone else');
    expect(screen.queryByText('Lena again')).not.toBeOnTheScreen();
  });

  it('lets a moderator keep a flagged message', async () => {
    const { state, message } = await openChat('moderator');
    state.flaggedMessageIds.add(message.id);
    state.publishEvent({ type: 'flagsChanged', spotId });
    await screen.findByText('Flagged once');

    await pressButton('Review');
    await pressButton(/Keep message/);

    await waitForTextRemoval('Flagged once');
    expect(screen.getByText('Ora is in')).toBeOnTheScreen();
  });

  it("removes a blocked user's reports from the Report tab", async () => {
    const { state, message } = await openChat();
    state.reports.push({ ...buildQueuedReport('a').report, spotId, author: message.author });
    await pressTab('Report');
    await screen.findByText('18 kt');
    await pressTab('Chat');

    await pressButton(/^Lena, Ora is in/);
    await pressButton(/Block Lena/);
    await waitForTextRemoval('Ora is in');
    await pressTab('Report');

    expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
  });

  it('unblocks a user from Settings', async () => {
    const { state, launchApp } = await installApp({ login: 'rider' });
    state.blockedUsers.set('kai', { id: 'kai', displayName: 'Kai' });
    await launchApp('/settings');

    await pressButton('Blocked riders');
    await pressButton('Unblock Kai');

    expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  });
});
