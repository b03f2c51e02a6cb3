import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ERROR_SCENE, type SceneSpec } from '@/domain/forecast/scene';

import { Button } from '../controls/button';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  title?: string;
  message: string;
  scene?: SceneSpec | null;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({
  title,
  message,
  scene = ERROR_SCENE,
  onRetry,
  isRetrying,
}: ErrorStateProps): ReactNode {
  const { t } = useTranslation();

  return (
    <EmptyState title={title ?? t('ui.errorTitle')} message={message} scene={scene}>
      <Button
        icon={RefreshCw}
        label={t('common.actions.retry')}
        onPress={onRetry}
        isLoading={isRetrying}
      />
    </EmptyState>
  );
}
