import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { z } from 'zod';

import { UnknownLinkScreen } from '@/components/app/unknown-link-screen';
import { DETAIL_FIELDS } from '@/domain/community/spot-details';
import type { DetailParams } from '@/hooks/community/use-spot-details';

const paramsSchema = z.object({ id: z.uuid(), field: z.enum(DETAIL_FIELDS) });

export interface DetailScreenProps {
  params: DetailParams;
}

/** Validates the route's parameters, which a deep link can set to anything. */
export function DetailRoute({
  screen: DetailScreen,
}: {
  screen: ComponentType<DetailScreenProps>;
}): ReactNode {
  const { data: params } = paramsSchema.safeParse(useLocalSearchParams());
  if (!params) return <UnknownLinkScreen />;

  return <DetailScreen key={`${params.id}/${params.field}`} params={params} />;
}
