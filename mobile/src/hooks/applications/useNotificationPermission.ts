import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { showToast } from "../../design-system";
import type { NotificationPermission } from "../../device/notifications";
import { useDevice } from "../useDevice";

const PERMISSION_QUERY_KEY = ["notificationPermission"];

interface NotificationPermissionHandle {
  permission: NotificationPermission | undefined;
  /** Shows the system prompt, unless the permission is granted. */
  requestPermission: () => void;
}

export function useNotificationPermission(): NotificationPermissionHandle {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    // The user may have changed it in the phone's settings.
    refetchOnWindowFocus: "always",
  });
  const { mutate } = useMutation({
    mutationFn: () => notifications.requestPermission(t("tracker.reminder.channelName")),
    onSuccess: (result) => queryClient.setQueryData(PERMISSION_QUERY_KEY, result),
    onError: () => showToast({ kind: "error", message: t("tracker.reminder.failed") }),
  });

  function requestPermission(): void {
    if (permission !== "granted") mutate();
  }

  return { permission, requestPermission };
}
