import type { ReactNode } from 'react';

import { LegalTextScreen } from '@/components/legal/legal-text-screen';

export default function TermsRoute(): ReactNode {
  return <LegalTextScreen page="terms" />;
}
