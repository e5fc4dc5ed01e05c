import { getRequestUser } from "./auth";
import { createErrorResponse, createTestState, http } from "./http";

function buildSector(id, labelFr, labelEn) {
  return { id, labelFr, labelEn, aliases: [] };
}

function buildSkill(sectorId, id, labelFr, labelEn, ...aliases) {
  return { id, sectorId, labelFr, labelEn, aliases };
}

export const CATALOG = {
  sectors: [
    buildSector("trade", "Commerce", "Trade"),
    buildSector("construction", "Bâtiment", "Construction"),
    buildSector("transport", "Transport", "Transport"),
    buildSector("fashion", "Couture et mode", "Tailoring and fashion"),
  ],
  skills: [
    buildSkill("trade", "sales", "Vente", "Sales"),
    buildSkill("trade", "market_trading", "Vente au marché", "Market trading", "bayam-sellam"),
    buildSkill("construction", "welding", "Soudure", "Welding", "soudeur"),
    buildSkill("construction", "masonry", "Maçonnerie", "Masonry", "maçon"),
    buildSkill("construction", "electrical_wiring", "Électricité", "Electrical wiring"),
    buildSkill("construction", "plumbing", "Plomberie", "Plumbing"),
    buildSkill("transport", "driving", "Conduite", "Driving", "chauffeur"),
    buildSkill("transport", "moto_taxi", "Moto-taxi", "Motorbike taxi", "bendskin"),
    buildSkill("transport", "truck_driving", "Conduite de camion", "Truck driving"),
    buildSkill("fashion", "tailoring", "Couture", "Tailoring"),
  ],
};

/** The fields of steps 2 and 3, unanswered. */
export const EMPTY_PROFILE_FIELDS = {
  educationLevel: null,
  experienceYears: null,
  sectors: [],
  skills: [],
  preferredTypes: [],
  preferredRegions: [],
};

const profileState = createTestState(() => ({ profilesByUserId: new Map() }));

/** Stores a complete profile with `overrides` applied. */
export function setProfile(user, overrides = {}) {
  const profile = {
    userId: user.id,
    fullName: "Aïcha Ngono",
    category: "returnee",
    gender: "female",
    birthYear: 1996,
    guardianConsent: false,
    region: "littoral",
    town: "Douala",
    photoId: null,
    educationLevel: "secondary",
    experienceYears: 4,
    sectors: ["construction"],
    skills: ["welding", "driving"],
    preferredTypes: ["job"],
    preferredRegions: ["west"],
    updatedAt: "2027-01-04T09:00:00.000Z",
    ...overrides,
  };
  profileState.profilesByUserId.set(user.id, profile);
  return profile;
}

export function removeProfile(user) {
  profileState.profilesByUserId.set(user.id, null);
}

/** Returns the stored record, or null after `removeProfile`. By default a user has a complete profile. */
export function getProfile(user) {
  if (!profileState.profilesByUserId.has(user.id)) setProfile(user);
  return profileState.profilesByUserId.get(user.id);
}

export const profileHandlers = [
  http.get("/catalog", ({ response }) => response(200).json(CATALOG)),
  http.get("/me/profile", ({ request, response }) => {
    const profile = getProfile(getRequestUser(request));
    return profile ? response(200).json(profile) : createErrorResponse(404, "not_found");
  }),
  http.patch("/me/profile", async ({ request, response }) => {
    const user = getRequestUser(request);
    const profile =
      getProfile(user) ?? setProfile(user, { ...EMPTY_PROFILE_FIELDS, gender: null, town: null });
    return response(200).json(Object.assign(profile, await request.json()));
  }),
];
