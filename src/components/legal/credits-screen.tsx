import { openBrowserAsync } from 'expo-web-browser';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/content/icon';
import { Text } from '@/components/ui/content/text';
import { ListGroup, ListRow } from '@/components/ui/layout/list';
import { Screen } from '@/components/ui/layout/screen';
import { SectionHeader } from '@/components/ui/layout/section-header';
import { CREDIT_GROUPS } from '@/constants/credits';
import { useErrorToast } from '@/hooks/ui/use-error-toast';
import { goBack } from '@/services/navigation';

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();

  return (
    <Screen title={t('legal.credits.title')} onBack={goBack}>
      <Text color="textSecondary">{t('legal.credits.message')}</Text>
      {CREDIT_GROUPS.map(({ id, credits }) => (
        <Fragment key={id}>
          <SectionHeader title={t(`legal.credits.groups.${id}`)} />
          <ListGroup>
            {credits.map(({ name, notice, url }) => (
              <ListRow
                key={name}
                title={name}
                titleVariant="strong"
                subtitle={notice}
                hasChevron={false}
                trailing={<Icon icon={ExternalLinkIcon} size={18} color="link" />}
                onPress={() => void openBrowserAsync(url).catch(showErrorToast)}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </Screen>
  );
}
