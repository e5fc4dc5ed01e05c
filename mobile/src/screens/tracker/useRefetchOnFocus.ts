import { useFocusEffect } from "@react-navigation/native";
import type { UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";

/** A tab stays mounted, so without this an opportunity that closed meanwhile would still show as open. */
export function useRefetchOnFocus({ refetch }: Pick<UseQueryResult, "refetch">): void {
  useFocusEffect(
    useCallback(() => {
      void refetch({ cancelRefetch: false });
    }, [refetch]),
  );
}
