import { QueryClientProvider } from "@tanstack/react-query";
import { renderHook, waitFor } from "@testing-library/react-native";
import { configureApiClient, setTokenProvider } from "../../src/api/client";
import {
  createOpportunityDetailQuery,
  createRecommendationsQuery,
} from "../../src/hooks/opportunities/queries";
import { usePrefetchOpportunityDetails } from "../../src/hooks/opportunities/usePrefetchOpportunityDetails";
import { useStrongMatchCount } from "../../src/hooks/opportunities/useStrongMatchCount";
import { createQueryClient } from "../../src/offline/queryClient";
import { addUser, createSession } from "../support/api/auth";
import { API_URL } from "../support/api/http";
import {
  addOpportunity,
  buildMatch,
  opportunitiesState,
  presentCard,
} from "../support/api/opportunities";
import { getRequests, setOnline } from "../support/api/server";

const DETAILS_ROUTE = "GET /opportunities/details";

let queryClient;

beforeEach(() => {
  queryClient = createQueryClient();
  const { accessToken } = createSession(addUser());
  configureApiClient(API_URL, () => {});
  setTokenProvider({ getAccessToken: async () => accessToken });
});

function QueryWrapper({ children }) {
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function renderPrefetch(opportunities) {
  renderHook(() => usePrefetchOpportunityDetails(opportunities.map(({ id }) => id)), {
    wrapper: QueryWrapper,
  });
}

function cacheDetail(detail) {
  queryClient.setQueryData(createOpportunityDetailQuery(detail.id).queryKey, detail);
}

async function waitForCachedDetail(detail) {
  const { queryKey } = createOpportunityDetailQuery(detail.id);
  await waitFor(() => expect(queryClient.getQueryData(queryKey)).toEqual(detail));
}

describe("usePrefetchOpportunityDetails", () => {
  it("downloads 500 details in 10 requests", async () => {
    const opportunities = Array.from({ length: 500 }, () => addOpportunity());

    renderPrefetch(opportunities);

    await waitForCachedDetail(opportunities.at(-1));
    expect(getRequests(DETAILS_ROUTE)).toHaveLength(10);
  });

  it("does not download a cached detail again", async () => {
    const [cached, uncached] = [addOpportunity(), addOpportunity()];
    cacheDetail(cached);

    renderPrefetch([uncached, cached]);

    await waitForCachedDetail(uncached);
    expect(getRequests(DETAILS_ROUTE)).toMatchObject([{ query: { ids: uncached.id } }]);
  });

  it("downloads an id that is in two lists once", async () => {
    const [shared, other] = [addOpportunity(), addOpportunity()];

    renderPrefetch([shared]);
    renderPrefetch([other, shared]);

    await waitForCachedDetail(other);
    expect(getRequests(DETAILS_ROUTE).map(({ query }) => query.ids)).toEqual([shared.id, other.id]);
  });

  it.each([
    ["an edit", { version: 1 }],
    ["a change in the shared skills", { match: buildMatch({ sharedSkillCount: 1 }) }],
  ])("replaces a cached detail when its card shows %s", async (_description, outdatedFields) => {
    const opportunity = addOpportunity({ version: 2, match: buildMatch() });
    cacheDetail({ ...opportunity, ...outdatedFields });
    queryClient.setQueryData(createRecommendationsQuery(undefined).queryKey, {
      items: [presentCard(opportunity)],
    });

    renderPrefetch([opportunity]);

    await waitForCachedDetail(opportunity);
  });

  it("starts on reconnection", async () => {
    const opportunity = addOpportunity();
    setOnline(false);
    renderPrefetch([opportunity]);

    setOnline(true);

    await waitForCachedDetail(opportunity);
  });
});

describe("useStrongMatchCount", () => {
  it("sends only the fields that the score uses", async () => {
    opportunitiesState.strongMatchCount = 4;
    const fields = { region: "west", skills: ["welding"], educationLevel: null, fullName: "Aïcha" };

    const { result } = renderHook(() => useStrongMatchCount(fields), { wrapper: QueryWrapper });

    await waitFor(() => expect(result.current).toBe(4));
    expect(getRequests("GET /me/strong-match-count")[0].query).toEqual({
      region: "west",
      skills: "welding",
    });
  });
});
