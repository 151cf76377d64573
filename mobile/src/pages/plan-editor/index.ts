export * from './PlanEditorPage';
