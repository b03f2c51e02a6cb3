import type { DetailField } from '@/domain/community/spot-details';
import type { SpotDetail, SpotDetailList } from '@/hooks/community/use-spot-details';

export interface CurrentDetail extends Pick<SpotDetail, 'field' | 'value'> {
  /** Absent until the first edit. */
  latestRevision: SpotDetail | undefined;
  /** `value` is the catalogue's tide range. */
  isEstimate: boolean;
}

export function getCurrentDetail(
  { details, usableTideRange }: SpotDetailList,
  field: DetailField,
): CurrentDetail {
  const latestRevision = details.find((detail) => detail.field === field);
  const isEstimate = field === 'tide' && usableTideRange?.isEstimate === true;
  const value = isEstimate ? usableTideRange : (latestRevision?.value ?? null);
  return { field, value, latestRevision, isEstimate };
}
