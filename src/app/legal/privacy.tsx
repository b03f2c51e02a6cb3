import type { ReactNode } from 'react';

import { LegalTextScreen } from '@/components/legal/legal-text-screen';

export default function PrivacyRoute(): ReactNode {
  return <LegalTextScreen page="privacy" />;
}
