import type { ReactNode } from 'react';

import { LegalTextScreen } from '@/components/legal/legal-text-screen';

export default function SafetyRoute(): ReactNode {
  return <LegalTextScreen page="safety" />;
}
