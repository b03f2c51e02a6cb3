import type { ReactNode } from 'react';

import { DetailHistoryScreen } from '@/components/details/detail-history-screen';
import { DetailRoute } from '@/components/details/detail-route';

export default function DetailHistoryRoute(): ReactNode {
  return <DetailRoute screen={DetailHistoryScreen} />;
}
