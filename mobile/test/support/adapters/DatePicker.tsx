import { fireEvent, screen } from "@testing-library/react-native";
import { View } from "react-native";

export function FakeDatePicker(props) {
  return <View testID="date-picker" {...props} />;
}

/** Selects `date` in the open picker. */
export function selectDate(date) {
  fireEvent(screen.getByTestId("date-picker"), "select", date);
}
