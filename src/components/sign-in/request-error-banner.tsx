import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/feedback/banner';
import { hasErrorCode, isNetworkError, isRateLimitError } from '@/services/api/api-error';
import { getErrorText } from '@/services/error-text';

interface RequestErrorBannerProps {
  error: Error;
  rateLimitAction?: ComponentProps<typeof Banner>['action'];
}

/** Shows a failure that the user's input did not cause. */
export function RequestErrorBanner({ error, rateLimitAction }: RequestErrorBannerProps): ReactNode {
  const { t } = useTranslation();

  if (isRateLimitError(error)) {
    return (
      <Banner
        isAnnounced
        tone="slowDown"
        title={t('ui.slowDown')}
        detail={t('account.errors.rateLimited')}
        action={rateLimitAction}
      />
    );
  }
  if (hasErrorCode(error, 'mail_unavailable')) {
    return (
      <Banner
        isAnnounced
        tone="warning"
        title={t('account.errors.mailTitle')}
        detail={t('account.errors.mail')}
      />
    );
  }
  return (
    <Banner
      isAnnounced
      tone={isNetworkError(error) ? 'offline' : 'warning'}
      title={t('account.errors.title')}
      detail={getErrorText(error, t)}
    />
  );
}
