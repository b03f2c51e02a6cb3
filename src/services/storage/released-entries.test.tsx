import { memoryAsyncStorage } from '../../../test/memory-async-storage';
import { guestChoiceStore } from '../account/profile-sync';
import { profileStore } from '../account/session-store';
import { unacknowledgedAlertStore } from '../alerts/alert-delivery';
import { alertGradeStore } from '../alerts/alert-grade-store';
import { unfinishedPurchaseStore } from '../billing/pro-purchase';
import { unsentMessageStore } from '../chat/unsent-message-store';
import { getDeviceId } from '../device-id';
import { chatDraftStore, measurementDraftStore, noteDraftStore } from '../draft-stores';
import { checkInRecordStore } from '../reports/check-in-record-store';
import { promptScheduleStore } from '../reports/prompt-schedule-store';
import { reportQueueStore } from '../reports/report-queue';
import { settingsStore } from '../settings-store';
import { restorePersistedStores } from './persisted-store';

const USER_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
const SPOT_ID = '3f2504e0-4f89-41d3-9a0c-0305e82c3301';

// Phones hold these values, so they are never edited. A release that adds a store or changes a
// shape adds its own entries.
const RELEASE_1_0_0_ENTRIES = {
  'store:alert-grade': 'epic',
  'store:chat-drafts': { [SPOT_ID]: 'Anyone out at 2?' },
  'store:check-in-records': [
    {
      userId: USER_ID,
      spotId: SPOT_ID,
      sport: 'kitesurf',
      startMs: 1815649200000,
      endMs: 1815663600000,
      isOpen: true,
    },
  ],
  'store:device-id': '9b1deb4d-3b7d-4bad-9bdd-2b0d7b3dcb6d',
  'store:guest-choices': { sport: 'wingfoil' },
  'store:profile': {
    id: USER_ID,
    email: 'nina@whitecap.test',
    displayName: 'Nina',
    isPro: true,
    isModerator: false,
    language: 'de',
    sport: 'kitesurf',
    windUnit: 'kmh',
    tempUnit: 'c',
    theme: 'light',
  },
  'store:report-measurement-drafts': {
    [SPOT_ID]: { unit: 'ms', windText: '7,5', dirDeg: 180, editedAtMs: 1815649200000 },
  },
  'store:report-note-drafts': { [SPOT_ID]: 'Choppy' },
  'store:report-queue': [
    {
      userId: USER_ID,
      spotId: SPOT_ID,
      report: {
        id: '1b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed',
        time: '2027-07-15T11:00:00.000Z',
        windKt: 18.5,
        gustKt: 24,
        dirDeg: 180,
        note: 'Building',
        source: 'voluntary',
      },
      isDeferred: true,
      rejectionReason: null,
    },
    {
      userId: USER_ID,
      spotId: SPOT_ID,
      report: {
        id: '6ec0bd7f-11c0-43da-975e-2a8ad9ebae0b',
        time: '2027-07-14T08:00:00.000Z',
        windKt: 0,
        gustKt: null,
        dirDeg: null,
        note: '',
        source: 'prompted',
      },
      isDeferred: false,
      rejectionReason: 'tooOld',
    },
  ],
  'store:settings': {
    sport: 'wingfoil',
    windUnit: 'bft',
    tempUnit: 'f',
    theme: 'dark',
    bodyWeightKg: 72.5,
    isOnboarded: true,
  },
  'store:unacknowledged-alerts': [{ id: '109156be-c4fb-41ea-b1b4-efe1671c5836', grade: 'great' }],
  'store:unfinished-purchase': USER_ID,
  'store:unsent-messages': [
    {
      id: '2c5ea4c0-4067-41e9-8bad-9b1deb4d3b7d',
      spotId: SPOT_ID,
      userId: USER_ID,
      text: 'Ora is on',
      status: 'failed',
    },
  ],
  'store:wind-prompt': { openUntilMs: 1815651000000, nextPromptMs: 1815700000000.25 },
};

it('restores every value that release 1.0.0 stored', async () => {
  for (const [key, value] of Object.entries(RELEASE_1_0_0_ENTRIES)) {
    await memoryAsyncStorage.setItem(key, JSON.stringify(value));
  }

  await restorePersistedStores();

  expect({
    'store:alert-grade': alertGradeStore.getState(),
    'store:chat-drafts': chatDraftStore.getState(),
    'store:check-in-records': checkInRecordStore.getState(),
    'store:device-id': getDeviceId(),
    'store:guest-choices': guestChoiceStore.getState(),
    'store:profile': profileStore.getState(),
    'store:report-measurement-drafts': measurementDraftStore.getState(),
    'store:report-note-drafts': noteDraftStore.getState(),
    'store:report-queue': reportQueueStore.getState(),
    'store:settings': settingsStore.getState(),
    'store:unacknowledged-alerts': unacknowledgedAlertStore.getState(),
    'store:unfinished-purchase': unfinishedPurchaseStore.getState(),
    'store:unsent-messages': unsentMessageStore.getState(),
    'store:wind-prompt': promptScheduleStore.getState(),
  }).toMatchObject(RELEASE_1_0_0_ENTRIES);
});
