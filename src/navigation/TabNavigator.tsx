import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import React from 'react';
import { useReminderNavigation } from '../reminder/use-reminder-navigation';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { MyDubsScreen } from '../screens/my-dubs/MyDubsScreen';
import { MySoundsScreen } from '../screens/my-sounds/MySoundsScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): React.JSX.Element {
  return <TabBar {...props} />;
}

export function TabNavigator(): React.JSX.Element {
  useReminderNavigation();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="MySounds" component={MySoundsScreen} />
      <Tabs.Screen name="MyDubs" component={MyDubsScreen} />
    </Tabs.Navigator>
  );
}
