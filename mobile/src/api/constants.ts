// Generated from backend/openapi.json by `npm run generate`. Do not edit.

export const LIMITS = {
  "signInCodeLength": 6,
  "identifier": {
    "min": 1,
    "max": 254
  },
  "fullName": {
    "min": 2,
    "max": 80
  },
  "town": {
    "min": 0,
    "max": 80
  },
  "minBirthYear": 1940,
  "minAge": 15,
  "guardianConsentMaxAge": 18,
  "experienceYears": {
    "min": 0,
    "max": 50
  },
  "maxSkills": 15,
  "customSkill": {
    "min": 2,
    "max": 40
  },
  "strongMatchScore": 70,
  "searchQuery": {
    "min": 0,
    "max": 200
  },
  "opportunityTitle": {
    "min": 0,
    "max": 120
  },
  "opportunityOrganiser": {
    "min": 0,
    "max": 120
  },
  "opportunityAddress": {
    "min": 0,
    "max": 200
  },
  "opportunityDescription": {
    "min": 0,
    "max": 4000
  },
  "opportunityRequirements": {
    "min": 0,
    "max": 2000
  },
  "opportunityHowToApply": {
    "min": 0,
    "max": 2000
  },
  "contactUrl": {
    "min": 0,
    "max": 500
  },
  "applicationNote": {
    "min": 0,
    "max": 500
  },
  "interviewLocation": {
    "min": 0,
    "max": 200
  },
  "requestDescription": {
    "min": 20,
    "max": 1000
  },
  "messageBody": {
    "min": 1,
    "max": 2000
  },
  "maxOpenRequests": 3,
  "maxRequestPhotos": 3,
  "maxPhotoBytes": 1000000,
  "maxPhotoSidePixels": 1600,
  "questionnaireItemCount": 10,
  "deletionDeadlineDays": 30
} as const;

export const ENUM_VALUES = {
  "Role": [
    "beneficiary",
    "advisor",
    "coordinator"
  ],
  "Language": [
    "fr",
    "en"
  ],
  "Region": [
    "adamawa",
    "centre",
    "east",
    "far_north",
    "littoral",
    "north",
    "north_west",
    "south",
    "south_west",
    "west"
  ],
  "Category": [
    "returnee",
    "idp",
    "diaspora",
    "expatriate"
  ],
  "Gender": [
    "female",
    "male",
    "other"
  ],
  "EducationLevel": [
    "none",
    "primary",
    "secondary",
    "vocational",
    "bachelor",
    "master_plus"
  ],
  "OpportunityType": [
    "job",
    "internship",
    "training",
    "entrepreneurship"
  ],
  "OpportunityStatus": [
    "draft",
    "open",
    "closed"
  ],
  "ApplicationStatus": [
    "applied",
    "interview",
    "accepted",
    "rejected",
    "withdrawn"
  ],
  "Theme": [
    "wellbeing",
    "stability",
    "soft_skills"
  ],
  "ScoreBand": [
    "low",
    "medium",
    "high"
  ],
  "ContactChannel": [
    "in_app",
    "phone",
    "sms"
  ],
  "RequestState": [
    "submitted",
    "assigned",
    "in_progress",
    "resolved",
    "closed",
    "cancelled"
  ],
  "ErrorCode": [
    "malformed_body",
    "unauthenticated",
    "account_erased",
    "invalid_code",
    "expired_code",
    "forbidden",
    "tls_required",
    "not_found",
    "request_limit",
    "photo_limit",
    "opportunity_closed",
    "retake_cooldown",
    "invalid_transition",
    "account_read_only",
    "identifier_in_use",
    "edit_conflict",
    "payload_too_large",
    "validation_failed",
    "consent_required",
    "invalid_image",
    "too_many_attempts",
    "rate_limited",
    "internal_error",
    "delivery_failed",
    "service_unavailable"
  ],
  "SignInChannel": [
    "phone",
    "email"
  ],
  "RequestAction": [
    "reply",
    "record_call",
    "add_note",
    "edit_photos",
    "assign",
    "resolve",
    "cancel",
    "close"
  ],
  "RequestStateFilter": [
    "open",
    "submitted",
    "assigned",
    "in_progress",
    "resolved",
    "closed",
    "cancelled"
  ],
  "PhotoSize": [
    "full",
    "thumbnail"
  ],
  "StaffRole": [
    "advisor",
    "coordinator"
  ],
  "AccessedResource": [
    "request",
    "profile",
    "photo",
    "questionnaire_results"
  ]
} as const;
