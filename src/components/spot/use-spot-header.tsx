import { FollowButton } from '@/components/follows/follow-button';
import type { HeaderBarProps } from '@/components/ui/layout/header-bar';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useCurrentSpot } from '@/hooks/spots/use-current-spot';
import { goBack } from '@/services/navigation';

export function useSpotHeader(): HeaderBarProps {
  const spot = useCurrentSpot();
  const { formatSpotRegion } = useFormatters();

  return {
    title: spot.name,
    subtitle: formatSpotRegion(spot),
    onBack: goBack,
    headerAction: <FollowButton spot={spot} />,
  };
}
