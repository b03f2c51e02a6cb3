import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/content/icon';
import { Switch } from '@/components/ui/controls/switch';
import { ListRow } from '@/components/ui/layout/list';
import type { Grade } from '@/domain/forecast/grade';
import type { ApiSchemas } from '@/services/api/api-client';
import { openPaywall } from '@/services/navigation';

interface SpotAlertRowProps {
  follow: ApiSchemas['Follow'];
  /** The grade that the section shows. A follow with another one names its own. */
  minGrade: Grade;
  onChange: (isEnabled: boolean) => void;
}

export function SpotAlertRow({ follow, minGrade, onChange }: SpotAlertRowProps): ReactNode {
  const { t } = useTranslation();
  const { spot, alertMinGrade, isLocked } = follow;

  if (isLocked) {
    return (
      <ListRow
        title={spot.name}
        subtitle={t('alerts.locked')}
        trailing={<Icon icon={Lock} size={18} color="textSecondary" />}
        onPress={openPaywall}
      />
    );
  }

  const hasOwnGrade = alertMinGrade !== null && alertMinGrade !== minGrade;
  return (
    <ListRow
      title={spot.name}
      subtitle={
        hasOwnGrade ? t('alerts.ownGrade', { grade: t(`ui.grades.${alertMinGrade}`) }) : undefined
      }
      action={
        <Switch
          label={t('alerts.switchLabel', { name: spot.name })}
          value={alertMinGrade !== null}
          onChange={onChange}
        />
      }
    />
  );
}
