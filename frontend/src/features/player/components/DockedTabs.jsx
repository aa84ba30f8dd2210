import { Tabs } from 'expo-router/js-tabs';
import { colors } from '../../../theme';
import { Dock } from './Dock';

const SCREEN_OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: colors.background } };

/** A tab navigator under the Dock. Each of items has an icon, a label, and a routeName or its own onPress. */
export function DockedTabs({ items, backBehavior }) {
  function renderDock({ state, navigation }) {
    const selectedRouteName = state.routes[state.index].name;
    const dockItems = items.map(({ routeName, ...item }) => ({
      isSelected: routeName === selectedRouteName,
      onPress: () => navigation.navigate(routeName),
      ...item,
    }));
    return <Dock items={dockItems} />;
  }

  return (
    <Tabs backBehavior={backBehavior} screenOptions={SCREEN_OPTIONS} tabBar={renderDock}>
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
