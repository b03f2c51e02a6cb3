import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { DetailField } from '@/domain/community/spot-details';

export function getDetailButton(
  { page, t }: { page: Page; t: TFunction },
  action: 'add' | 'edit' | 'history',
  field: DetailField,
) {
  const name = `${t(`details.actions.${action}`)}: ${t(`details.fields.${field}.title`)}`;
  return page.getByRole('button', { name });
}
