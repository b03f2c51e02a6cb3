import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/content/text';
import { Button } from '@/components/ui/controls/button';
import { useFormatters } from '@/hooks/app/use-formatters';

import type { SessionWindow } from '../forecast-types';

interface AlternativeButtonProps {
  window: SessionWindow | undefined;
  timeZone: string;
  onSelectDate: (date: string) => void;
}

/** The next step on a day that offers no session: another day, or else another spot. */
export function AlternativeButton({
  window,
  timeZone,
  onSelectDate,
}: AlternativeButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatHourRange } = useFormatters();

  if (!window) {
    return (
      <>
        <Text variant="strong">{t('forecast.alternative.none')}</Text>
        <Button
          icon={Compass}
          label={t('forecast.alternative.otherSpot')}
          onPress={() => {
            router.dismissTo('/recommend');
          }}
        />
      </>
    );
  }

  const label = t('forecast.alternative.otherDay', {
    day: formatDay(window.date, timeZone),
    hours: formatHourRange(window.start, window.end, timeZone),
  });
  return (
    <Button
      variant="secondary"
      isCompact
      icon={CalendarCheck}
      label={label}
      onPress={() => {
        onSelectDate(window.date);
      }}
    />
  );
}
