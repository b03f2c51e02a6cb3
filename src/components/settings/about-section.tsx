import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/content/text';
import { ListGroup, ListRow } from '@/components/ui/layout/list';
import { SectionHeader } from '@/components/ui/layout/section-header';
import { useErrorToast } from '@/hooks/ui/use-error-toast';
import { appVersion, buildConfig } from '@/services/build-config';

const LEGAL_PAGES = ['safety', 'privacy', 'terms', 'credits'] as const;

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const { supportEmail } = buildConfig;

  return (
    <>
      <SectionHeader title={t('settings.about')} />
      <ListGroup>
        {LEGAL_PAGES.map((page) => (
          <ListRow
            key={page}
            title={t(`legal.${page}.title`)}
            onPress={() => {
              router.navigate(`/legal/${page}`);
            }}
          />
        ))}
        {supportEmail !== undefined && (
          <ListRow
            title={t('legal.contact')}
            subtitle={supportEmail}
            onPress={() => void openURL(`mailto:${supportEmail}`).catch(showErrorToast)}
          />
        )}
      </ListGroup>
      <Text variant="note" color="textSecondary" align="center">
        {t('settings.version', { version: appVersion })}
      </Text>
    </>
  );
}
