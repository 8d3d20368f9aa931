import { useCurrentLinkStore } from "@core/lib/currentLink";
import { usePendingLinkStore } from "@core/lib/links";
import {
  DarkTheme,
  getStateFromPath,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { colors } from "@themes";
import { useEffect, useState } from "react";

const Stack = createNativeStackNavigator();
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent } };
// From iOS 26 the back swipe starts anywhere by default, and cancels the touch that records or drags something.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
// A native modal presentation would cover the toasts and the action sheet, which are drawn by the root view.
const MODAL_OPTIONS = { animation: "slide_from_bottom" };

/** Returns the `{ name, params }` of the route that a link's `path` opens, or undefined. */
function resolveLinkPath(routes, path) {
  const screens = Object.fromEntries(routes.filter((route) => route.path).map((route) => [route.name, route.path]));
  return getStateFromPath(path, { screens })?.routes.find(({ name }) => name in screens);
}

/** The inverse of resolveLinkPath. Returns null for a route that no link opens. */
function buildLinkPath(routes, { name, params }) {
  const pattern = routes.find((route) => route.name === name)?.path;
  return pattern?.replace(/:(\w+)/g, (placeholder, paramName) => params?.[paramName]) ?? null;
}

// A form left during a slow save still asks to close when the save ends, which would close the screen under it.
function ignoreClosedScreens(router) {
  return {
    getStateForAction(state, action, options) {
      const isClosing = action.type === "GO_BACK" || action.type === "REPLACE";
      const isSourceClosed = action.source && !state.routes.some(({ key }) => key === action.source);
      return isClosing && isSourceClosed ? state : router.getStateForAction(state, action, options);
    },
  };
}

/**
 * A stack of `routes`, each `{ name, component, path?, isModal?, options? }`, that starts at the first one.
 * With `opensLinks`, it opens the pending link, which may have arrived before sign-in, unless it is already open.
 */
export function Navigator({ routes, opensLinks = false }) {
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const { path } = usePendingLinkStore();

  useEffect(() => {
    if (opensLinks && isReady && path) {
      usePendingLinkStore.setState({ path: null });
      const route = resolveLinkPath(routes, path);
      if (route && path !== useCurrentLinkStore.getState().path) {
        navigationRef.dispatch(StackActions.push(route.name, route.params));
      }
    }
  }, [opensLinks, isReady, path, routes, navigationRef]);

  function storeCurrentLink() {
    useCurrentLinkStore.setState({ path: buildLinkPath(routes, navigationRef.getCurrentRoute()) });
  }

  function handleReady() {
    storeCurrentLink();
    setIsReady(true);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      documentTitle={{ enabled: false }}
      onReady={handleReady}
      onStateChange={storeCurrentLink}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} UNSTABLE_router={ignoreClosedScreens}>
        {routes.map(({ name, component, isModal, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={isModal ? MODAL_OPTIONS : options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
