import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextLink } from '@/components/ui/controls/text-link';
import { useErrorToast } from '@/hooks/ui/use-error-toast';
import type { ApiSchemas } from '@/services/api/api-client';
import { buildConfig } from '@/services/build-config';

/** The App Store requires a way to report an ad. This one drafts an e-mail to the operator. */
export function ReportAdButton({ ad }: { ad: ApiSchemas['SponsoredAd'] }): ReactNode {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const { supportEmail } = buildConfig;
  if (supportEmail === undefined) return null;

  const subject = encodeURIComponent(t('billing.ad.reportSubject', { id: ad.id, text: ad.text }));
  return (
    <TextLink
      isSmall
      label={t('billing.ad.report')}
      onPress={() =>
        void openURL(`mailto:${supportEmail}?subject=${subject}`).catch(showErrorToast)
      }
    />
  );
}
