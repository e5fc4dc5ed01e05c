import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { impactAsync, performAndroidHapticsAsync } from "expo-haptics";
import { Keyboard, Platform, ScrollView, StyleSheet } from "react-native";
import { Button, ChipFilter, Screen, Sheet, showToast, ToastHost } from "../../src/design-system";

describe("toast", () => {
  const FOOTER_HEIGHT = 220;
  const Stack = createStackNavigator();

  function ScreenWithFooter({ navigation }) {
    return <Screen footer={<Button label="Next" onPress={() => navigation.navigate("Next")} />} />;
  }

  function showToastAboveFooter() {
    render(
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false, animation: "none" }}>
          <Stack.Screen name="First" component={ScreenWithFooter} />
          <Stack.Screen name="Next" component={Screen} />
        </Stack.Navigator>
        <ToastHost />
      </NavigationContainer>,
    );
    fireEvent(screen.getByTestId("screen-footer"), "layout", {
      nativeEvent: { layout: { height: FOOTER_HEIGHT } },
    });
    act(() => showToast({ message: "Sent" }));
  }

  function getToastOffset() {
    return StyleSheet.flatten(screen.getByTestId("toast").props.style).bottom;
  }

  it("stays above a tall footer", () => {
    showToastAboveFooter();
    expect(getToastOffset()).toBeGreaterThan(FOOTER_HEIGHT);
  });

  it("ignores the footer of a screen that lost focus", () => {
    showToastAboveFooter();
    fireEvent.press(screen.getByRole("button", { name: "Next" }));
    expect(getToastOffset()).toBeLessThan(FOOTER_HEIGHT);
  });
});

it("dismisses the keyboard when a sheet opens", () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();
  render(<Sheet isVisible={false} title="Country" />);
  screen.rerender(<Sheet isVisible title="Country" />);
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it.each([
  { distance: 30, expectedCallCount: 0 },
  { distance: 120, expectedCallCount: 1 },
])(
  "calls onClose $expectedCallCount times when a sheet is dragged down $distance points",
  ({ distance, expectedCallCount }) => {
    const onClose = jest.fn();
    render(<Sheet isVisible title="Country" onClose={onClose} />);
    const handle = screen.getByTestId("sheet-handle");
    fireEvent(handle, "responderGrant", { nativeEvent: { pageY: 400 } });
    fireEvent(handle, "responderRelease", { nativeEvent: { pageY: 400 + distance } });
    expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
  },
);

it("plays the system's touch feedback on Android, and an impact on iOS", () => {
  const playFeedback = Platform.OS === "android" ? performAndroidHapticsAsync : impactAsync;
  playFeedback.mockClear();
  render(<Button label="Save" onPress={jest.fn()} />);
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  expect(playFeedback).toHaveBeenCalledTimes(1);
});

it("scrolls a chip filter to a value selected elsewhere", () => {
  const options = [
    { value: "open", label: "Open" },
    { value: "closed", label: "Closed" },
  ];
  render(<ChipFilter label="State" options={options} value="open" />);
  fireEvent(screen.getByRole("radio", { name: "Closed" }), "layout", {
    nativeEvent: { layout: { x: 500 } },
  });

  screen.rerender(<ChipFilter label="State" options={options} value="closed" />);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
    expect.objectContaining({ x: 436 }),
  );
});
