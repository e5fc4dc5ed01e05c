import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { addStaffMember, listAdvisors, listStaff, updateStaffMember } from "../../api/staff";
import type { Schemas } from "../../api/types";
import { invalidateRequestQueries } from "../requests/cacheUpdates";
import { REQUESTS_QUERY_KEY } from "../requests/queries";

/** Under `REQUESTS_QUERY_KEY`, because each member carries a count of open requests. */
const STAFF_QUERY_KEY = [REQUESTS_QUERY_KEY, "staff"];

type StaffWrite =
  | { kind: "add"; body: Schemas["AddStaffBody"] }
  | { kind: "update"; staffId: string; body: Schemas["UpdateStaffBody"] };

export function useStaff(): UseQueryResult<Schemas["StaffList"]> {
  return useQuery({ queryKey: STAFF_QUERY_KEY, queryFn: listStaff });
}

/** The active advisors, in the server's order of suitability for `theme`. */
export function useAdvisors(theme: Schemas["Theme"]): UseQueryResult<Schemas["StaffList"]> {
  return useQuery({
    queryKey: [REQUESTS_QUERY_KEY, "advisors", theme],
    queryFn: () => listAdvisors(theme),
    // The first advisor is preselected; a cached order would change it once the refetch arrives.
    gcTime: 0,
  });
}

function upsertMember(
  { items }: Schemas["StaffList"],
  member: Schemas["StaffMember"],
): Schemas["StaffList"] {
  if (!items.some(({ id }) => id === member.id)) return { items: [member, ...items] };
  return { items: items.map((item) => (item.id === member.id ? member : item)) };
}

export function useSaveStaffMember(): UseMutationResult<Schemas["StaffMember"], Error, StaffWrite> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (write) =>
      write.kind === "add"
        ? addStaffMember(write.body)
        : updateStaffMember(write.staffId, write.body),
    onSuccess(member) {
      queryClient.setQueryData<Schemas["StaffList"]>(
        STAFF_QUERY_KEY,
        (list) => list && upsertMember(list, member),
      );
      void invalidateRequestQueries(queryClient, null);
    },
  });
}
