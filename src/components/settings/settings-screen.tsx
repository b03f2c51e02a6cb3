import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSection } from '@/components/account/account-section';
import { AlertsSection } from '@/components/alerts/alerts-section';
import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';

import { AboutSection } from './about-section';
import { BodyWeightRow } from './body-weight-row';
import { DisplayControls } from './display-controls';
import { SportControl } from './sport-control';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.title')}>
      <Card>
        <SportControl />
        <DisplayControls />
      </Card>
      <ListGroup>
        <BodyWeightRow />
      </ListGroup>
      <AlertsSection />
      <AccountSection />
      <AboutSection />
    </Screen>
  );
}
