import type { ReactNode } from 'react';

import { DetailRoute } from '@/components/details/detail-route';
import { EditDetailScreen } from '@/components/details/edit-detail-screen';

export default function EditDetailRoute(): ReactNode {
  return <DetailRoute screen={EditDetailScreen} />;
}
