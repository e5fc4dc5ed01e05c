jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));
jest.mock("expo-crypto", () => require("./nodeCrypto"));
// jest-expo's native module mock lacks the Android-only function.
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));
jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));
jest.mock("expo-font", () => ({ loadAsync: async () => undefined, isLoaded: () => true }));
jest.mock("socket.io-client", () => require("./fakeSocket"));

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 100 }),
}));

// React Native's own mock never calls onDismiss, which iOS does.
jest.mock("react-native/Libraries/Modal/Modal", () => {
  const React = require("react");
  function Modal(props) {
    const { visible, onDismiss } = props;
    const wasVisible = React.useRef(visible);
    React.useEffect(() => {
      if (process.env.EXPO_OS === "ios" && wasVisible.current && !visible) onDismiss?.();
      wasVisible.current = visible;
    }, [visible, onDismiss]);
    return visible ? React.createElement("Modal", props) : null;
  }
  return { __esModule: true, default: Modal };
});

// @react-navigation/stack reads the deprecated InteractionManager, which would warn in every test file.
jest.mock("react-native/Libraries/Utilities/warnOnce", () => ({
  __esModule: true,
  default: (key, message) => key === "interaction-manager-deprecated" || console.warn(message),
}));
