export { HouseholdPlanScreen as default } from '@/components/household/household-plan-screen';
