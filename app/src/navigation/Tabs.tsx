import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { WhileUnlocked } from '../components/lock/LockLayout';
import { useIsWide } from '../theme';
import { AreasContext } from './areas-context';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function Tabs(): ReactElement {
  const areas = useContext(AreasContext);
  const wide = useIsWide();
  const tabs = areas.flatMap((area) => area.tabs ?? []);
  const strips = areas.map(({ Strip }, place) => Strip && <Strip key={place} />);
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <WhileUnlocked>{children}</WhileUnlocked>}
      tabBar={(bar) => <TabBar {...bar} tabs={tabs} strips={strips} />}
    >
      {tabs.map(({ name, component, label }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ title: label() }} />
      ))}
    </Tab.Navigator>
  );
}
