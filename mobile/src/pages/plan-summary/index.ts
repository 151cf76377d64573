export * from './PlanSummaryPage';
