import { Tabs } from 'expo-router/js-tabs';
import Compass from 'lucide-react-native/icons/compass';
import Heart from 'lucide-react-native/icons/heart';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createTabIcon, TabBar } from '@/components/ui/layout/tab-bar';

const TABS = [
  { name: 'index', titleKey: 'common.tabs.home', tabBarIcon: createTabIcon(Heart) },
  { name: 'search', titleKey: 'common.tabs.search', tabBarIcon: createTabIcon(Search) },
  { name: 'recommend', titleKey: 'common.tabs.recommend', tabBarIcon: createTabIcon(Compass) },
  { name: 'settings', titleKey: 'common.tabs.settings', tabBarIcon: createTabIcon(Settings) },
] as const;

export function MainTabs(): ReactNode {
  const { t } = useTranslation();

  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, titleKey, tabBarIcon }) => (
        <Tabs.Screen key={name} name={name} options={{ title: t(titleKey), tabBarIcon }} />
      ))}
    </Tabs>
  );
}
