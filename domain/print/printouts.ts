// The app's one `import()` target for printouts, which keeps their shared code out of the web entry bundle.
export { renderEmergencySheet } from './emergency-sheet';
export { renderHouseholdPlan } from './household-plan';
