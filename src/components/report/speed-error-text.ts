import type { TFunction } from 'i18next';

import { getMaxSpeed, type SpeedError } from '@/domain/community/report-input';
import type { WindUnit } from '@/domain/format/units';

export function getSpeedErrorText(
  error: SpeedError,
  { maxKt, unit }: { maxKt: number; unit: WindUnit },
  t: TFunction,
): string {
  const maxSpeed = `${getMaxSpeed(maxKt, unit)} ${t(`common.windUnits.${unit}`)}`;
  return t(`report.form.errors.${error}`, { maxSpeed });
}
