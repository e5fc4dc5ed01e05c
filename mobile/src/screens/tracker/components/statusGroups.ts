import {
  isCreationRefused,
  type TrackedApplication,
} from "../../../hooks/applications/trackedApplication";

export const STATUS_GROUPS = ["applied", "interview", "accepted", "ended"] as const;
export type StatusGroup = (typeof STATUS_GROUPS)[number];

function getStatusGroup({ status }: TrackedApplication): StatusGroup {
  return status === "rejected" || status === "withdrawn" ? "ended" : status;
}

/** An application that the server refused is in no group. */
export function filterByStatusGroup(
  applications: TrackedApplication[],
  group: StatusGroup,
): TrackedApplication[] {
  return applications.filter(
    (application) => getStatusGroup(application) === group && !isCreationRefused(application),
  );
}
