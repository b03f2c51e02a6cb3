import { FollowButton } from '@/components/follows/follow-button';
import type { HeaderBarProps } from '@/components/ui/header-bar';
import { useCurrentSpot } from '@/hooks/use-current-spot';
import { useFormatters } from '@/hooks/use-formatters';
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
