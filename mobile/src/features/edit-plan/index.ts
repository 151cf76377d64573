export * from './model/useSaveDraft';
export * from './ui/DiscardChangesGuard';
export * from './ui/PlanFields';
