export interface Range {
  min: number;
  max: number;
}

/**
 * Input limits. Text lengths are in Unicode code points.
 * Published as `x-limits` in openapi.json, from which the app's copy is generated.
 */
export const LIMITS = {
  signInCodeLength: 6,
  identifier: { min: 1, max: 254 },
  fullName: { min: 2, max: 80 },
  town: { min: 0, max: 80 },
  minBirthYear: 1940,
  minAge: 15,
  guardianConsentMaxAge: 18,
  experienceYears: { min: 0, max: 50 },
  maxSkills: 15,
  customSkill: { min: 2, max: 40 },
  strongMatchScore: 70,
  searchQuery: { min: 0, max: 200 },
  opportunityTitle: { min: 0, max: 120 },
  opportunityOrganiser: { min: 0, max: 120 },
  opportunityAddress: { min: 0, max: 200 },
  opportunityDescription: { min: 0, max: 4000 },
  opportunityRequirements: { min: 0, max: 2000 },
  opportunityHowToApply: { min: 0, max: 2000 },
  contactUrl: { min: 0, max: 500 },
  applicationNote: { min: 0, max: 500 },
  interviewLocation: { min: 0, max: 200 },
  requestDescription: { min: 20, max: 1000 },
  messageBody: { min: 1, max: 2000 },
  maxOpenRequests: 3,
  maxRequestPhotos: 3,
  maxPhotoBytes: 1_000_000,
  maxPhotoSidePixels: 1600,
  questionnaireItemCount: 10,
  deletionDeadlineDays: 30,
} as const;
