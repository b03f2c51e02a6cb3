import { useLocalSearchParams } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import Gauge from 'lucide-react-native/icons/gauge';
import Info from 'lucide-react-native/icons/info';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createTabIcon, TabBar } from '@/components/ui/layout/tab-bar';
import { CurrentSpotContext } from '@/hooks/spots/use-current-spot';
import { useSpot } from '@/hooks/spots/use-spot';
import { useSpotForecast } from '@/hooks/spots/use-spot-forecast';

import { SpotFallback } from './spot-fallback';

const SPOT_TABS = [
  { name: 'index', tabBarIcon: createTabIcon(Wind) },
  { name: 'report', tabBarIcon: createTabIcon(Gauge) },
  { name: 'chat', tabBarIcon: createTabIcon(MessageCircle) },
  { name: 'info', tabBarIcon: createTabIcon(Info) },
  { name: 'occupancy', tabBarIcon: createTabIcon(Users) },
] as const;

export function SpotLayout(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const spotQuery = useSpot(id);
  // Loads in parallel with the spot. Offline, a prefetched forecast also supplies the spot.
  const { data: forecast } = useSpotForecast(id);
  const spot = spotQuery.data ?? forecast?.spot;
  if (!spot) return <SpotFallback query={spotQuery} />;

  return (
    <CurrentSpotContext value={spot}>
      <Tabs
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {SPOT_TABS.map(({ name, tabBarIcon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{ title: t(`forecast.tabs.${name}`), tabBarIcon }}
          />
        ))}
      </Tabs>
    </CurrentSpotContext>
  );
}
