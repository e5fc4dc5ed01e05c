import { waitFor } from "@testing-library/react-native";
import { getSession } from "./renderApp";

export function waitForEmptyQueue() {
  return waitFor(() => expect(getSession().queue.getWrites()).toEqual([]));
}

export function waitForIdleQueries() {
  return waitFor(() => expect(getSession().queryClient.isFetching()).toBe(0));
}
