import { useTranslation } from 'react-i18next';

import { getErrorText } from '@/services/error-text';

import { useToast } from './use-toast';

export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return (error) => {
    showToast({ tone: 'error', message: getErrorText(error, t) });
  };
}
