import { FloatingTabBar } from "@core/components/layout/FloatingTabBar";
import CrossingsScreen from "@core/screens/crossings/CrossingsScreen";
import DiscoverScreen from "@core/screens/discover/DiscoverScreen";
import HomeScreen from "@core/screens/home/HomeScreen";
import MapScreen from "@core/screens/map/MapScreen";
import GarageScreen from "@core/screens/vehicles/GarageScreen";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { startTransition, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

const Tabs = createBottomTabNavigator();
const TAB_ROUTES = [
  { name: "Home", component: HomeScreen, icon: "home-outline", selectedIcon: "home" },
  { name: "Map", component: MapScreen, icon: "map-outline", selectedIcon: "map" },
  { name: "Discover", component: DiscoverScreen, icon: "mdi:cards-outline", selectedIcon: "mdi:cards" },
  { name: "Crossings", component: CrossingsScreen, icon: "mdi:radar", selectedIcon: "mdi:radar" },
  { name: "Garage", component: GarageScreen, icon: "mdi:garage-open-variant", selectedIcon: "mdi:garage-variant" },
];

// The first render of a tab is long. It follows that of the tab bar, which the UI thread mounts in the meantime.
function DeferredTab({ children }) {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted && children;
}

export function TabNavigator() {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <DeferredTab>{children}</DeferredTab>}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      {TAB_ROUTES.map(({ name, component, ...icons }) => (
        <Tabs.Screen key={name} name={name} component={component} options={{ title: t(`tabs.${name}`), ...icons }} />
      ))}
    </Tabs.Navigator>
  );
}
