import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty-state';
import { useAppServices } from '@/hooks/app/use-app-services';

import type { RecommendationArea } from './use-recommendation-area';

interface AreaPromptProps {
  area: RecommendationArea;
  onSearch: () => void;
}

export function AreaPrompt({ area, onSearch }: AreaPromptProps): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useAppServices();
  const { locationFailure } = area;

  return (
    <EmptyState
      scene={MapView ? null : undefined}
      title={t(
        locationFailure ? `search.location.${locationFailure}.title` : 'recommend.start.title',
      )}
      message={t(MapView ? 'recommend.start.withMap' : 'recommend.start.withoutMap')}
    >
      <Button
        variant={locationFailure ? 'secondary' : 'primary'}
        icon={LocateFixed}
        label={t('search.locate')}
        onPress={area.centerOnPosition}
        isLoading={area.isLocating}
      />
      <Button
        variant={locationFailure ? 'primary' : 'secondary'}
        icon={Search}
        label={t('recommend.picker.open')}
        onPress={onSearch}
      />
    </EmptyState>
  );
}
