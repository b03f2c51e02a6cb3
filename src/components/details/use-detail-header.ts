import { useTranslation } from 'react-i18next';

import type { HeaderBarProps } from '@/components/ui/header-bar';
import { useGoBack } from '@/hooks/use-go-back';
import { useSpot } from '@/hooks/use-spot';
import type { DetailParams } from '@/hooks/use-spot-details';

export function useDetailHeader({ id, field }: DetailParams): HeaderBarProps {
  const { t } = useTranslation();
  const { data: spot } = useSpot(id);
  const goBack = useGoBack();

  return { title: t(`details.fields.${field}.title`), subtitle: spot?.name, onBack: goBack };
}
