import { randomUUID } from "node:crypto";
import { createErrorResponse, createTestState, http } from "./http";

const PAGE_LENGTH = 20;

export const opportunitiesState = createTestState(() => ({
  /** Details, which every list returns in insertion order. */
  opportunities: [],
  strongMatchCount: 0,
}));

export function buildMatch(overrides = {}) {
  return {
    score: 85,
    points: { type: 30, region: 25, skills: 30, sector: 0, education: 0 },
    maxPoints: { type: 30, region: 25, skills: 30, sector: 10, education: 5 },
    isHomeRegion: true,
    sharedSkillCount: 2,
    skillCount: 2,
    ...overrides,
  };
}

/** Returns the stored record; a test changes it with `Object.assign`. */
export function addOpportunity(overrides = {}) {
  const opportunity = {
    id: randomUUID(),
    type: "job",
    titleFr: "Soudeur et chauffeur-livreur",
    titleEn: "Welder and delivery driver",
    organiser: "Ateliers du Wouri",
    region: "littoral",
    town: "Douala",
    deadline: null,
    version: 1,
    status: "open",
    match: null,
    descriptionFr: "Fabriquer des portails, puis les livrer.",
    descriptionEn: "Make gates, then deliver them.",
    requirementsFr: "",
    requirementsEn: "",
    howToApplyFr: "Déposez votre dossier à l’atelier.",
    howToApplyEn: "Hand in your file at the workshop.",
    sectors: [],
    skills: [],
    minEducation: null,
    address: "",
    lat: 4.0483,
    lng: 9.7043,
    contactPhone: null,
    contactEmail: null,
    contactUrl: null,
    missingSkills: [],
    ...overrides,
  };
  opportunitiesState.opportunities.push(opportunity);
  return opportunity;
}

export function findOpportunity(id) {
  return opportunitiesState.opportunities.find((opportunity) => opportunity.id === id);
}

export function presentCard(opportunity) {
  const { id, type, titleFr, titleEn, organiser, region, town, deadline, version, status, match } =
    opportunity;
  return { id, type, titleFr, titleEn, organiser, region, town, deadline, version, status, match };
}

function listOpenCards(query) {
  return opportunitiesState.opportunities
    .filter(
      ({ id, status, type, region, titleEn }) =>
        status === "open" &&
        (!query.has("type") || type === query.get("type")) &&
        (!query.has("region") || region === query.get("region")) &&
        (!query.has("ids") || query.getAll("ids").includes(id)) &&
        titleEn.includes(query.get("query") ?? ""),
    )
    .map(presentCard);
}

export const opportunitiesHandlers = [
  http.get("/me/recommendations", ({ query, response }) =>
    response(200).json({
      isPersonalised: opportunitiesState.opportunities.some(({ match }) => match !== null),
      items: listOpenCards(query).slice(0, PAGE_LENGTH),
    }),
  ),
  http.get("/me/strong-match-count", ({ response }) =>
    response(200).json({ count: opportunitiesState.strongMatchCount }),
  ),
  http.get("/opportunities", ({ query, response }) => {
    const cards = listOpenCards(query);
    const startIndex = Number(query.get("cursor") ?? 0);
    const endIndex = startIndex + Number(query.get("limit") ?? PAGE_LENGTH);
    return response(200).json({
      items: cards.slice(startIndex, endIndex),
      nextCursor: endIndex < cards.length ? String(endIndex) : null,
    });
  }),
  http.get("/opportunities/details", ({ query, response }) =>
    response(200).json({ items: query.getAll("ids").map(findOpportunity).filter(Boolean) }),
  ),
  http.get("/opportunities/{id}", ({ params, response }) => {
    const opportunity = findOpportunity(params.id);
    return opportunity ? response(200).json(opportunity) : createErrorResponse(404, "not_found");
  }),
];
