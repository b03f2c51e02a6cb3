import type { ReactNode } from 'react';

import { Skeleton, SkeletonBlock } from '@/components/ui/feedback/skeleton';
import { Card } from '@/components/ui/layout/card';

export function ForecastSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="35%" height={20} />
        <SkeletonBlock width="70%" height={34} />
        <SkeletonBlock />
        <SkeletonBlock width="85%" />
        <SkeletonBlock height={64} />
      </Card>
      <SkeletonBlock width="40%" height={26} />
      <Card>
        <SkeletonBlock height={44} />
        <SkeletonBlock height={240} />
      </Card>
    </Skeleton>
  );
}
