import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { Schemas } from "../../api/types";
import { useSession } from "../useSession";
import { applicationsQuery } from "./queries";
import { applyWrite, type TrackedApplication } from "./trackedApplication";
import { isApplicationWrite, selectWritesOfApplication } from "./writes";

/** Returns all applications, unsorted. */
export function useApplications(): {
  applications: TrackedApplication[];
  query: UseQueryResult<Schemas["ApplicationList"]>;
} {
  const { queue } = useSession();
  const query = useQuery(applicationsQuery);
  const writes = useStore(
    queue.store,
    useShallow((state) => state.writes.filter(isApplicationWrite)),
  );
  const applications = useMemo(() => {
    const applicationsById = new Map<string, TrackedApplication | undefined>(
      query.data?.items.map((application) => [application.opportunity.id, application]),
    );
    for (const write of writes) {
      const { id } = write.payload.opportunity;
      applicationsById.set(id, applyWrite(applicationsById.get(id), write));
    }
    return [...applicationsById.values()].filter((application) => application !== undefined);
  }, [query.data, writes]);
  return { applications, query };
}

/** A change to another application causes no render. */
export function useApplication(opportunityId: string): TrackedApplication | undefined {
  const { queue } = useSession();
  const { data: confirmedApplication } = useQuery({
    ...applicationsQuery,
    // `useTrackerSync` loads the list; a card that scrolls into view must not refetch it.
    enabled: false,
    select: ({ items }) => items.find(({ opportunity }) => opportunity.id === opportunityId),
  });
  const writes = useStore(
    queue.store,
    useShallow((state) => selectWritesOfApplication(state.writes, opportunityId)),
  );
  return writes.reduce<TrackedApplication | undefined>(applyWrite, confirmedApplication);
}
