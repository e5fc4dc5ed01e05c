export function usePrefetchOpportunityDetails(_opportunityIds: string[]): void {}
