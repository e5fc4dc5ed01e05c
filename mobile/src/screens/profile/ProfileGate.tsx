import type { InitialState } from "@react-navigation/native";
import type { ReactElement } from "react";

export function ProfileGate({
  children,
}: {
  children: (initialState: InitialState | undefined) => ReactElement;
}): ReactElement {
  return children(undefined);
}
