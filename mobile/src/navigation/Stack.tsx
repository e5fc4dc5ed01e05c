import { DarkTheme, NavigationContainer, type InitialState } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import type { ReactElement, ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { colors } from "../design-system";
import type { StackParamList } from "./types";

export const Stack = createStackNavigator<StackParamList>();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, primary: colors.accent },
};

export function StackNavigator({
  initialState,
  children,
}: {
  initialState?: InitialState;
  children: ReactNode;
}): ReactElement {
  const prefersReducedMotion = useReducedMotion();
  return (
    <NavigationContainer
      theme={THEME}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          animation: prefersReducedMotion ? "none" : "slide_from_right",
          // Without an animation, a detached screen gets `display: none` and loses its scroll position.
          detachPreviousScreen: !prefersReducedMotion,
        }}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
