import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { useIsWide } from '../theme';
import { AreasContext } from './areas-context';

const Tab = createBottomTabNavigator();

export function Tabs(): ReactElement {
  const tabs = useContext(AreasContext).flatMap((area) => area.tabs ?? []);
  const wide = useIsWide();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}>
      {tabs.map((tab) => (
        <Tab.Screen key={tab.name} name={tab.name} component={tab.component} />
      ))}
    </Tab.Navigator>
  );
}
