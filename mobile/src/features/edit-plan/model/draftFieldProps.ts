import type { DraftErrors, DraftLookup, PlanDraft } from '@thirty-west/core/plan';
import type { Units } from '@thirty-west/core/units';

export interface DraftFieldProps {
  draft: PlanDraft;
  lookup: DraftLookup;
  errors: DraftErrors;
  units: Units;
  onChange: (changes: Partial<PlanDraft>) => void;
}
