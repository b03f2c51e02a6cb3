import CircleCheck from 'lucide-react-native/icons/circle-check';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/content/text';
import { Button } from '@/components/ui/controls/button';
import { Banner } from '@/components/ui/feedback/banner';
import { useRequireSignIn } from '@/hooks/account/use-require-sign-in';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { useCheckInMutation, useCurrentCheckIn } from '@/hooks/community/use-check-in';
import { useCurrentSpot } from '@/hooks/spots/use-current-spot';
import { useErrorToast } from '@/hooks/ui/use-error-toast';
import { playSelectionHaptic, playSuccessHaptic } from '@/services/haptics';
import { settingsStore } from '@/services/settings-store';

export function CheckInControls(): ReactNode {
  const { t } = useTranslation();
  const { formatTimeOfDay, formatZoneLabel } = useFormatters();
  const { id: spotId, timeZone } = useCurrentSpot();
  const isOnline = useIsOnline();
  const requireSignIn = useRequireSignIn();
  const showErrorToast = useErrorToast();
  const checkIn = useCurrentCheckIn();
  const { mutate, isPending } = useCheckInMutation();
  const buttonState = { isLoading: isPending, isDisabled: !isOnline };

  function handleCheckIn(): void {
    requireSignIn('checkIn', () => {
      // Read here, because signing in can load another sport from the profile.
      const { sport } = settingsStore.getState();
      mutate({ spotId, sport }, { onSuccess: playSuccessHaptic, onError: showErrorToast });
    });
  }

  function handleCheckOut(): void {
    mutate(null, { onSuccess: playSelectionHaptic, onError: showErrorToast });
  }

  function renderNote(text: string): ReactNode {
    return (
      <Text variant="note" color="textSecondary" align="center">
        {isOnline ? text : t('occupancy.offline')}
      </Text>
    );
  }

  if (checkIn?.spotId === spotId) {
    const zoneLabel = formatZoneLabel(timeZone);
    const expiryTime = formatTimeOfDay(checkIn.expiresAt, timeZone);
    return (
      <>
        <Banner
          tone="info"
          icon={CircleCheck}
          title={t('occupancy.checkedIn')}
          detail={t('occupancy.since', { time: formatTimeOfDay(checkIn.startedAt, timeZone) })}
        />
        <Button
          variant="secondary"
          icon={LogOut}
          label={t('occupancy.checkOut')}
          onPress={handleCheckOut}
          {...buttonState}
        />
        {renderNote(
          t('occupancy.expiryTime', {
            time: zoneLabel ? `${expiryTime} (${zoneLabel})` : expiryTime,
          }),
        )}
      </>
    );
  }

  return (
    <>
      {checkIn && (
        <Banner
          tone="info"
          icon={MapPin}
          title={t('occupancy.checkedInElsewhere', { spot: checkIn.spotName })}
          action={
            isOnline ? { label: t('occupancy.checkOut'), onPress: handleCheckOut } : undefined
          }
        />
      )}
      <Button
        icon={MapPinCheck}
        label={t(checkIn ? 'occupancy.checkInHere' : 'occupancy.checkIn')}
        onPress={handleCheckIn}
        {...buttonState}
      />
      {renderNote(t(checkIn ? 'occupancy.endsOtherCheckIn' : 'occupancy.duration'))}
    </>
  );
}
