import type { Scenario } from './seedDatabase';

/** Scenarios that reach the less common states of the Insights cards. */
export const INSIGHT_SCENARIOS: Record<string, Scenario> = {};
