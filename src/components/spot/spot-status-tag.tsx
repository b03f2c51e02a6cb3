import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Plus from 'lucide-react-native/icons/plus';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusTag } from '@/components/ui/content/status-tag';
import type { ApiSchemas } from '@/services/api/api-client';

const TAG_STYLES = {
  ready: { icon: Check, fill: 'windArea' },
  learning: { icon: TrendingUp, fill: 'inset' },
  estimating: { icon: Hourglass, fill: 'inset' },
  catalogue: { icon: Plus, isDashed: true },
} as const;

export function SpotStatusTag({ status }: { status: ApiSchemas['SpotStatus'] }): ReactNode {
  const { t } = useTranslation();

  return <StatusTag label={t(`search.statuses.${status}`)} {...TAG_STYLES[status]} />;
}
