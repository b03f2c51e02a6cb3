import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSection } from '@/components/account/account-section';
import { AlertsSection } from '@/components/alerts/alerts-section';
import { GetProCard } from '@/components/billing/get-pro-card';
import { PlanRow } from '@/components/billing/plan-row';
import { RestoreRow } from '@/components/billing/restore-row';
import { Card } from '@/components/ui/layout/card';
import { ListGroup } from '@/components/ui/layout/list';
import { Screen } from '@/components/ui/layout/screen';

import { AboutSection } from './about-section';
import { BodyWeightRow } from './body-weight-row';
import { DisplayControls } from './display-controls';
import { SportControl } from './sport-control';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.title')}>
      <GetProCard />
      <Card>
        <SportControl />
        <DisplayControls />
      </Card>
      <ListGroup>
        <BodyWeightRow />
      </ListGroup>
      <AlertsSection />
      <AccountSection>
        <PlanRow />
        <RestoreRow />
      </AccountSection>
      <AboutSection />
    </Screen>
  );
}
