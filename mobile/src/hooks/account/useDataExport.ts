import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { getDataExport } from "../../api/account";
import { getToday } from "../../domain/deadline";
import { useDevice } from "../useDevice";

/** A mutation, so that the export never enters the query cache. */
export function useDataExport(): UseMutationResult<void, Error, void> {
  const { sharing } = useDevice();
  return useMutation({
    async mutationFn() {
      const json = JSON.stringify(await getDataExport(), null, 2);
      await sharing.shareJsonFile({ fileName: `sanaga-${getToday()}.json`, json });
    },
  });
}
