import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { AndroidDatePicker, IosDatePicker } from "../../src/device/expo/DatePicker";
import { i18n } from "../../src/i18n";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: (props) => require("react").createElement("View", { testID: "native-picker", ...props }),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date(1996, 0, 1);

function createProps() {
  DateTimePickerAndroid.open.mockClear();
  return {
    title: "Year",
    mode: "year",
    initialValue: new Date(2000, 0, 1),
    onSelect: jest.fn(),
    onCancel: jest.fn(),
  };
}

describe("Android dialog", () => {
  it("opens on the list of years in year mode", () => {
    render(<AndroidDatePicker {...createProps()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(
      expect.objectContaining({ mode: "date", startOnYearSelection: true }),
    );
  });

  it("does not reopen when its parent renders again", () => {
    const props = createProps();
    render(<AndroidDatePicker {...props} />);
    screen.rerender(
      <AndroidDatePicker {...props} initialValue={new Date()} onSelect={jest.fn()} />,
    );
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it("cancels when the dialog fails to open", () => {
    const props = createProps();
    render(<AndroidDatePicker {...props} />);
    DateTimePickerAndroid.open.mock.lastCall[0].onError(new Error("E_NO_ACTIVITY"));
    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it("reports the selected date", () => {
    const props = createProps();
    render(<AndroidDatePicker {...props} />);
    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, SELECTED_DATE);
    expect(props.onSelect).toHaveBeenCalledWith(SELECTED_DATE);
  });
});

describe("iOS sheet", () => {
  it("reports the spinner's date once, on confirmation", () => {
    const props = createProps();
    render(<IosDatePicker {...props} mode="date" />);
    fireEvent(screen.getByTestId("native-picker"), "valueChange", {}, SELECTED_DATE);
    fireEvent.press(screen.getByRole("button", { name: i18n.t("common.confirm") }));
    expect(props.onSelect.mock.calls).toEqual([[SELECTED_DATE]]);
  });

  it.each([
    ["minimumDate", new Date(2005, 0, 1)],
    ["maximumDate", new Date(1995, 0, 1)],
  ])("reports %s when the initial value is beyond it", (propName, limitDate) => {
    const props = { ...createProps(), [propName]: limitDate };
    render(<IosDatePicker {...props} mode="date" />);
    fireEvent.press(screen.getByRole("button", { name: i18n.t("common.confirm") }));
    expect(props.onSelect).toHaveBeenCalledWith(limitDate);
  });

  it("names the selected year on its button in year mode", () => {
    render(<IosDatePicker {...createProps()} />);
    fireEvent(screen.getByTestId("native-picker"), "valueChange", {}, SELECTED_DATE);
    expect(screen.getByRole("button", { name: /1996/ })).toBeOnTheScreen();
  });
});
