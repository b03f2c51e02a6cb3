import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';

import { useErrorToast } from '@/hooks/ui/use-error-toast';

import { TextLink } from './text-link';

export function WebLink({ label, url }: { label: string; url: string }): ReactNode {
  const showErrorToast = useErrorToast();

  return (
    <TextLink
      role="link"
      isSmall
      label={label}
      onPress={() => void openBrowserAsync(url).catch(showErrorToast)}
    />
  );
}
