import { useFocusEffect } from "@react-navigation/native";
import type { RefetchOptions } from "@tanstack/react-query";
import { useCallback } from "react";

/** A tab stays mounted, so returning to it would otherwise show the data of the last visit. */
export function useRefetchOnFocus({
  refetch,
}: {
  refetch: (options: RefetchOptions) => unknown;
}): void {
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );
}
