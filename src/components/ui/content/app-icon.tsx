import type { ReactNode } from 'react';

import AppIconArt from '@/assets/images/app-icon.svg';

import { Card } from '../layout/card';

export function AppIcon({ size }: { size: number }): ReactNode {
  return (
    <Card isFlush aria-hidden style={{ width: size, height: size, borderRadius: size / 4 }}>
      <AppIconArt width="100%" height="100%" />
    </Card>
  );
}
