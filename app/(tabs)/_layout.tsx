import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { MainTabBar } from '../../src/components/MainTabBar';

export default function TabLayout(): ReactElement {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <MainTabBar {...props} />} />;
}
