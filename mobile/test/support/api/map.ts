import { createTestState, http } from "./http";
import { opportunitiesState } from "./opportunities";

export const MVOG_MBI = {
  town: "Yaoundé",
  neighbourhood: "Mvog-Mbi",
  region: "centre",
  lat: 3.851,
  lng: 11.521,
  isApproximate: true,
};

export const geocodingState = createTestState(() => ({
  /** Any other address is unknown. */
  resultsByAddress: { "Carrefour Mvog-Mbi, Yaounde": { isCertain: true, items: [MVOG_MBI] } },
  /** The answer for every pin. */
  regionsNearPin: ["centre"],
  towns: [
    { town: "Douala", region: "littoral" },
    { town: "Yaoundé", region: "centre" },
    { town: "Edéa", region: "littoral" },
    { town: "Yabassi", region: "littoral" },
  ],
}));

export const mapHandlers = [
  http.get("/geocode", ({ query, response }) =>
    response(200).json(
      geocodingState.resultsByAddress[query.get("query")] ?? { isCertain: false, items: [] },
    ),
  ),
  http.get("/geocode/towns", ({ response }) => response(200).json({ items: geocodingState.towns })),
  http.get("/geocode/regions", ({ response }) =>
    response(200).json({ items: geocodingState.regionsNearPin }),
  ),
  http.get("/opportunities/markers", ({ response }) =>
    response(200).json({
      items: opportunitiesState.opportunities
        .filter(({ status }) => status === "open")
        .map(({ id, type, region, lat, lng }) => ({ id, type, region, lat, lng })),
    }),
  ),
];
