import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { sessionStore } from '../account/session-store';
import { createSessionApiClient } from '../api/session-api-client';
import type { AppServices } from '../app-services';
import { restoreLocalData } from '../local-data';
import { showDueAlerts } from './alert-notifications';

const TASK_NAME = 'deliver-alerts';
/** The shortest interval that the platforms accept. The phone decides when the task runs. */
const MIN_INTERVAL_MINUTES = 15;

type TaskServices = Pick<AppServices, 'apiBaseUrl' | 'tokenStorage' | 'pushGateway'>;

function hasSession(): boolean {
  return sessionStore.getState().session !== null;
}

async function runAlertTask(services: TaskServices): Promise<BackgroundTaskResult> {
  const { tokenStorage, pushGateway } = services;
  try {
    // The system may have started the process for this task alone, without any screen.
    if (!hasSession()) await restoreLocalData(tokenStorage, Date.now());
    if (hasSession()) await showDueAlerts(createSessionApiClient(services), pushGateway);
    else await pushGateway.unregister();
    return BackgroundTaskResult.Success;
  } catch (error) {
    console.warn('Background alert delivery failed', error);
    return BackgroundTaskResult.Failed;
  }
}

/** Must be called at the module scope of the entry point: a background launch mounts no view. */
export function defineAlertTask(services: TaskServices): void {
  defineTask(TASK_NAME, () => runAlertTask(services));
}

export function scheduleAlertTask(): Promise<void> {
  return registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
}

export function cancelAlertTask(): Promise<void> {
  return unregisterTaskAsync(TASK_NAME);
}
