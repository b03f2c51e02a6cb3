import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** Gives a window from 13:00 to 17:00 local time. */
export const AFTERNOON_WIND = {
  windKt: 6,
  gustKt: 8,
  periods: [
    { startHour: 13, endHour: 15, windKt: 16, gustKt: 20 },
    { startHour: 15, endHour: 17, windKt: 20, gustKt: 25 },
  ],
};

export async function selectWindPreset(page: Page, t: TFunction, windKt: number) {
  const name = `${windKt} ${t('common.windUnitNames.kt')}`;
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function sendPresetReport(page: Page, t: TFunction, windKt: number) {
  await selectWindPreset(page, t, windKt);
  await page.getByRole('button', { name: t('report.form.send') }).click();
}
