export * from './ui/DeletePlanConfirmation';
export * from './ui/PlanList';
