export const TEST_LOGINS = {
  establishedBeneficiary: {
    identifier: "+237670000001",
    description: "Aïcha, a beneficiary with a history",
  },
  newBeneficiary: { identifier: "+237670000002", description: "a beneficiary without a profile" },
  advisor: { identifier: "advisor@sanaga.example", description: "Paul, an advisor for all themes" },
  wellbeingAdvisor: {
    identifier: "wellbeing@sanaga.example",
    description: "Clarisse, a well-being advisor",
  },
  coordinator: { identifier: "coordinator@sanaga.example", description: "Mireille, a coordinator" },
} as const;
