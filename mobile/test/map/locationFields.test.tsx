import { QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import { configureApiClient, setTokenProvider } from "../../src/api/client";
import { LocationFields } from "../../src/components/geocoding/LocationFields";
import { DeviceContext } from "../../src/hooks/useDevice";
import { i18n } from "../../src/i18n";
import { createQueryClient } from "../../src/offline/queryClient";
import { createFakeAdapters } from "../support/adapters";
import { addUser, createSession } from "../support/api/auth";
import { API_URL } from "../support/api/http";
import { geocodingState, MVOG_MBI } from "../support/api/map";
import { refuseRoute, setOnline } from "../support/api/server";
import { pressControl, typeText } from "../support/renderApp";

const ADDRESS = "Carrefour Mvog-Mbi, Yaounde";
const EMPTY_VALUE = { address: "", town: "", region: null, lat: null, lng: null };
const ADJUSTED_VALUE = {
  address: ADDRESS,
  town: "Yaoundé",
  region: "centre",
  lat: 3.86,
  lng: 11.53,
};

function LocationForm({ initialValue, onChange }) {
  const [value, setValue] = useState(initialValue);
  function changeValue(nextValue) {
    setValue(nextValue);
    onChange(nextValue);
  }
  return (
    <LocationFields
      value={value}
      onChange={changeValue}
      onFieldLayout={jest.fn()}
      opportunityType="job"
    />
  );
}

/** `value` of the returned object follows the form. */
async function renderFields(initialValue = EMPTY_VALUE, adapters = createFakeAdapters()) {
  const { accessToken } = createSession(addUser({ role: "coordinator" }));
  configureApiClient(API_URL, jest.fn());
  setTokenProvider({ getAccessToken: async () => accessToken });
  await i18n.changeLanguage("en");
  const form = { value: initialValue, queryClient: createQueryClient() };
  render(
    <DeviceContext value={adapters}>
      <QueryClientProvider client={form.queryClient}>
        <LocationForm initialValue={initialValue} onChange={(value) => (form.value = value)} />
      </QueryClientProvider>
    </DeviceContext>,
  );
  return form;
}

function waitUntilCached(form, queryKey) {
  return waitFor(() => {
    expect(form.queryClient.getQueryData(queryKey)).toBeDefined();
    expect(screen.queryByLabelText("Loading")).toBeNull();
  });
}

describe("address", () => {
  it("fills the town, region and pin from a certain match", async () => {
    const form = await renderFields();
    await typeText("Address", ADDRESS);
    await waitFor(() =>
      expect(form.value).toEqual({
        address: ADDRESS,
        town: "Yaoundé",
        region: "centre",
        lat: 3.851,
        lng: 11.521,
      }),
    );
  });

  it("places no pin for an uncertain match", async () => {
    geocodingState.resultsByAddress.Mvog = { isCertain: false, items: [MVOG_MBI] };
    const form = await renderFields();
    await typeText("Address", "Mvog");
    await screen.findByText("Which place do you mean?");
    expect(form.value.lat).toBeNull();
  });

  it("applies the match that the user chooses", async () => {
    geocodingState.resultsByAddress.Mvog = { isCertain: false, items: [MVOG_MBI] };
    const form = await renderFields();
    await typeText("Address", "Mvog");
    await pressControl(/Mvog-Mbi, Yaoundé/, "radio");
    expect(form.value).toMatchObject({ town: "Yaoundé", lat: 3.851, lng: 11.521 });
  });

  it("says that an address is unknown", async () => {
    await renderFields();
    await typeText("Address", "Behind the pharmacy");
    expect(await screen.findByText(/We do not know this address/)).toBeOnTheScreen();
  });

  it("keeps an adjusted pin when a saved address is opened", async () => {
    const form = await renderFields(ADJUSTED_VALUE);
    await screen.findByText(/This position is approximate/);
    expect(form.value).toEqual(ADJUSTED_VALUE);
  });

  it("keeps an adjusted pin when an edit resolves to the same locality", async () => {
    const address = `Pharmacie, ${ADDRESS}`;
    geocodingState.resultsByAddress[address] = { isCertain: true, items: [MVOG_MBI] };
    const form = await renderFields(ADJUSTED_VALUE);
    await screen.findByText(/This position is approximate/);
    await typeText("Address", address);
    await waitUntilCached(form, ["geocode", address]);
    expect(form.value).toEqual({ ...ADJUSTED_VALUE, address });
  });

  it("retries a failed search", async () => {
    refuseRoute("GET /geocode", 429, "rate_limited", 1);
    const form = await renderFields();
    await typeText("Address", ADDRESS);
    await pressControl(/The address search did not work/);
    await waitFor(() => expect(form.value.town).toBe("Yaoundé"));
  });
});

describe("pin", () => {
  it("is placed by a tap on the map", async () => {
    const form = await renderFields();
    fireEvent.press(screen.getByTestId("map"), { lat: 3.123456789, lng: 11.5 });
    expect(form.value).toMatchObject({ lat: 3.12346, lng: 11.5 });
  });

  it("does not move the map when it is placed by a tap", async () => {
    await renderFields();
    const { targetBounds } = screen.getByTestId("map").props;
    fireEvent.press(screen.getByTestId("map"), { lat: 3.87, lng: 11.54 });
    expect(screen.getByTestId("map")).toHaveProp("targetBounds", targetBounds);
  });

  it("centres the map when its coordinates are typed", async () => {
    await renderFields(ADJUSTED_VALUE);
    await typeText("Latitude", "4.2");
    expect(screen.getByTestId("map").props.targetBounds.centre).toEqual({ lat: 4.2, lng: 11.53 });
  });

  it("updates the coordinate fields when dragged", async () => {
    await renderFields(ADJUSTED_VALUE);
    fireEvent(screen.getByLabelText("Pin of the opportunity"), "dragEnd", {
      lat: 3.87,
      lng: 11.54,
    });
    expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("3.87");
  });

  it("is set from comma or point decimals without a map", async () => {
    const adapters = createFakeAdapters();
    adapters.map.isSupported.mockReturnValue(false);
    const form = await renderFields(EMPTY_VALUE, adapters);
    await typeText("Latitude", "3,848");
    await typeText("Longitude", "11.502");
    expect(form.value).toMatchObject({ lat: 3.848, lng: 11.502 });
  });

  it("shows an error for a coordinate that is not a number", async () => {
    await renderFields(ADJUSTED_VALUE);
    await typeText("Latitude", "3,8,4");
    expect(screen.getByText("Enter a number such as 3.848.")).toBeOnTheScreen();
  });

  it("shows an error outside Cameroon", async () => {
    geocodingState.regionsNearPin = [];
    await renderFields(ADJUSTED_VALUE);
    expect(await screen.findByText(/This pin is outside Cameroon/)).toBeOnTheScreen();
  });

  it("offers its own region when it is outside the chosen one", async () => {
    const form = await renderFields({ ...ADJUSTED_VALUE, region: "west" });
    await pressControl("The pin is outside the region you chose. Choose the region: Centre");
    expect(form.value.region).toBe("centre");
  });
});

describe("town", () => {
  it("completes a town typed without accents", async () => {
    const form = await renderFields();
    await typeText("Town", "edea");
    await pressControl("Edéa", "radio");
    expect(form.value.town).toBe("Edéa");
  });

  it("suggests only towns of the chosen region", async () => {
    await renderFields({ ...EMPTY_VALUE, region: "littoral" });
    await typeText("Town", "Ya");
    await screen.findByText("Yabassi");
    expect(screen.queryByText("Yaoundé")).toBeNull();
  });

  it("accepts an unlisted village offline", async () => {
    setOnline(false);
    const form = await renderFields();
    await typeText("Town", "Nkolmetet");
    expect(form.value.town).toBe("Nkolmetet");
  });
});
