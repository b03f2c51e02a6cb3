import { useTranslation } from 'react-i18next';

import type { HeaderBarProps } from '@/components/ui/layout/header-bar';
import type { DetailParams } from '@/hooks/community/use-spot-details';
import { useSpot } from '@/hooks/spots/use-spot';
import { goBack } from '@/services/navigation';

export function useDetailHeader({ id, field }: DetailParams): HeaderBarProps {
  const { t } = useTranslation();
  const { data: spot } = useSpot(id);

  return { title: t(`details.fields.${field}.title`), subtitle: spot?.name, onBack: goBack };
}
