import { useTranslation } from 'react-i18next';

import type { HeaderBarProps } from '@/components/ui/header-bar';
import { useSpot } from '@/hooks/use-spot';
import type { DetailParams } from '@/hooks/use-spot-details';
import { goBack } from '@/services/navigation';

export function useDetailHeader({ id, field }: DetailParams): HeaderBarProps {
  const { t } = useTranslation();
  const { data: spot } = useSpot(id);

  return { title: t(`details.fields.${field}.title`), subtitle: spot?.name, onBack: goBack };
}
