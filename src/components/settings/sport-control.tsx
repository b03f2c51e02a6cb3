import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/controls/segmented-control';
import { SPORTS } from '@/domain/account/sport';
import { useSettings } from '@/hooks/app/use-settings';
import { useUpdateSettings } from '@/hooks/app/use-update-settings';

export function SportControl(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <SegmentedControl
      label={t('settings.sport')}
      options={SPORTS.map((sport) => ({ value: sport, label: t(`common.sports.${sport}`) }))}
      value={settings.sport}
      onChange={(sport) => {
        updateSettings({ sport });
      }}
    />
  );
}
