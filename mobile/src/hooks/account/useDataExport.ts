import { useMutation } from "@tanstack/react-query";
import { getDataExport } from "../../api/account";
import type { Schemas } from "../../api/types";
import { getToday } from "../../domain/deadline";
import { useDevice } from "../useDevice";

interface DataExport {
  /** Downloads the data, then opens the share sheet. */
  exportData: () => void;
  isPending: boolean;
  error: Error | null;
}

/** Uses mutations, so that the export never enters the query cache. */
export function useDataExport(): DataExport {
  const { sharing } = useDevice();
  const download = useMutation({ mutationFn: getDataExport });
  const share = useMutation({
    mutationFn: (data: Schemas["DataExport"]) =>
      sharing.shareJsonFile({
        fileName: `sanaga-${getToday()}.json`,
        json: JSON.stringify(data, null, 2),
      }),
  });

  function exportData(): void {
    share.reset();
    // A callback of `mutate` does not run after unmount, so a late response opens no share sheet over another screen.
    download.mutate(undefined, { onSuccess: (data) => share.mutate(data) });
  }

  return {
    exportData,
    isPending: download.isPending || share.isPending,
    error: download.error ?? share.error,
  };
}
