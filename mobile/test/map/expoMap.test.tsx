import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";
import { Platform, View } from "react-native";
import { expoMapAdapter } from "../../src/device/expo/map";
import { createSquareBounds } from "../../src/domain/geometry";

const mockAnimateToRegion = jest.fn();

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: jest.fn() }));
jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock("react-native-maps", () => {
  const React = require("react");
  function MapView({ ref, ...props }) {
    React.useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return React.createElement("MapView", { ...props, testID: "map" });
  }
  return { __esModule: true, default: MapView, Marker: "Marker" };
});

const IS_ANDROID = Platform.OS === "android";
const POSITION = { lat: 3.848, lng: 11.502 };
const LAT_LNG = { latitude: 3.848, longitude: 11.502 };
const BOUNDS = { centre: POSITION, latSpan: 2, lngSpan: 1 };
const REGION = { ...LAT_LNG, latitudeDelta: 2, longitudeDelta: 1 };

describe("map support", () => {
  it.each([
    { hasAndroidMapKey: true, isExpoGo: false, expected: true },
    { hasAndroidMapKey: false, isExpoGo: true, expected: true },
    { hasAndroidMapKey: false, isExpoGo: false, expected: !IS_ANDROID },
  ])(
    "is $expected with key $hasAndroidMapKey and Expo Go $isExpoGo",
    ({ hasAndroidMapKey, isExpoGo, expected }) => {
      Constants.expoConfig.extra = { hasAndroidMapKey };
      isRunningInExpoGo.mockReturnValue(isExpoGo);
      expect(expoMapAdapter.isSupported()).toBe(expected);
    },
  );
});

describe("map view", () => {
  const { MapView } = expoMapAdapter;

  function renderMap(markerOverrides = {}) {
    const props = {
      targetBounds: createSquareBounds({ lat: 7, lng: 12 }, 12),
      markers: [
        { key: "pin", position: POSITION, label: "Pin", content: <View />, ...markerOverrides },
      ],
      onVisibleBoundsChange: jest.fn(),
      onPress: jest.fn(),
      onLoadError: jest.fn(),
    };
    mockAnimateToRegion.mockClear();
    render(<MapView {...props} />);
    return props;
  }

  function emitMapEvent(eventName, event?) {
    fireEvent(screen.getByTestId("map"), eventName, event);
  }

  function emitLayout() {
    emitMapEvent("layout", { nativeEvent: { layout: { width: 360, height: 600 } } });
  }

  it("starts on its target bounds", () => {
    renderMap();
    expect(screen.getByTestId("map")).toHaveProp("initialRegion", {
      latitude: 7,
      longitude: 12,
      latitudeDelta: 12,
      longitudeDelta: 12,
    });
  });

  it("does not move the camera before layout", () => {
    const props = renderMap();
    emitMapEvent("mapReady");
    screen.rerender(<MapView {...props} targetBounds={BOUNDS} />);
    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  it("moves to a target that was set before the map was ready", () => {
    const props = renderMap();
    screen.rerender(<MapView {...props} targetBounds={BOUNDS} />);
    emitLayout();
    emitMapEvent("mapReady");
    expect(mockAnimateToRegion.mock.calls).toEqual([[REGION, expect.any(Number)]]);
  });

  it("appends a new marker after the mounted ones, which keep their order", () => {
    const props = renderMap();
    const buildMarkers = (keys) =>
      keys.map((key) => ({ ...props.markers[0], key, label: `Marker ${key}` }));
    screen.rerender(<MapView {...props} markers={buildMarkers(["a", "b", "c"])} />);
    screen.rerender(<MapView {...props} markers={buildMarkers(["d", "c", "a"])} />);
    expect(screen.getAllByLabelText(/^Marker/).map((view) => view.props["aria-label"])).toEqual([
      "Marker a",
      "Marker c",
      "Marker d",
    ]);
  });

  it("reports the visible bounds", () => {
    const { onVisibleBoundsChange } = renderMap();
    emitMapEvent("regionChangeComplete", REGION);
    expect(onVisibleBoundsChange).toHaveBeenCalledWith(BOUNDS);
  });

  it("ignores an empty region", () => {
    const { onVisibleBoundsChange } = renderMap();
    emitMapEvent("regionChangeComplete", { ...REGION, longitudeDelta: 0 });
    expect(onVisibleBoundsChange).not.toHaveBeenCalled();
  });

  it.each(["press", "poiClick"])("reports the position of a %s event", (eventName) => {
    const { onPress } = renderMap();
    emitMapEvent(eventName, { nativeEvent: { coordinate: LAT_LNG } });
    expect(onPress).toHaveBeenCalledWith(POSITION);
  });

  it("does not report a marker's press as a press on the map", () => {
    const { onPress } = renderMap();
    emitMapEvent("press", { nativeEvent: { action: "marker-press", coordinate: LAT_LNG } });
    expect(onPress).not.toHaveBeenCalled();
  });

  it("passes a press to its marker", () => {
    const onPress = jest.fn();
    renderMap({ onPress });
    fireEvent.press(screen.getByLabelText("Pin"));
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it("reports where a marker was dropped", () => {
    const onDragEnd = jest.fn();
    renderMap({ onDragEnd });
    fireEvent(screen.getByLabelText("Pin"), "dragEnd", { nativeEvent: { coordinate: LAT_LNG } });
    expect(onDragEnd).toHaveBeenCalledWith(POSITION);
  });

  it("reports a tile timeout on Android only, since Apple Maps has no load event", () => {
    jest.useFakeTimers();
    const { onLoadError } = renderMap();
    act(() => jest.advanceTimersByTime(30_000));
    expect(onLoadError).toHaveBeenCalledTimes(IS_ANDROID ? 1 : 0);
  });

  it("restarts the tile timeout when the user moves the map", () => {
    jest.useFakeTimers();
    const { onLoadError } = renderMap();
    act(() => jest.advanceTimersByTime(20_000));
    emitMapEvent("regionChangeComplete", REGION);
    act(() => jest.advanceTimersByTime(20_000));
    expect(onLoadError).not.toHaveBeenCalled();
  });

  it("reports no timeout once the tiles have loaded", () => {
    jest.useFakeTimers();
    const { onLoadError } = renderMap();
    emitMapEvent("mapLoaded");
    act(() => jest.advanceTimersByTime(30_000));
    expect(onLoadError).not.toHaveBeenCalled();
  });
});
