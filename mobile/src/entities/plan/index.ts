export * from './model/planDraftStore';
export * from './model/planLabels';
export * from './model/planQueries';
export type { StoredPlan } from './model/planRepository';
export * from './model/useMapPlan';
export * from './model/useValidatedDraft';
export * from './ui/PlanHeading';
