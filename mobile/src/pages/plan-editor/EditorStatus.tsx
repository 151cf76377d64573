import type { MutationStatus } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { usePlanDraftStore } from '@/entities/plan';
import { GenerationProgress, type GenerationState } from '@/features/edit-route';
import { Notice } from '@/shared/ui';

interface EditorStatusProps {
  generationState: GenerationState;
  saveStatus: MutationStatus;
  onCancelGeneration: () => void;
}

/** The progress, error or note that stands above the editor's buttons. */
export function EditorStatus({
  generationState,
  saveStatus,
  onCancelGeneration,
}: EditorStatusProps): ReactElement | null {
  const note = usePlanDraftStore((state) => state.note);
  if (generationState.kind === 'running') {
    return <GenerationProgress fraction={generationState.fraction} onCancel={onCancelGeneration} />;
  }
  if (generationState.kind === 'failed') {
    return <Notice tone="danger" message="Couldn’t generate a route. Try again." />;
  }
  if (saveStatus === 'error') {
    return (
      <Notice
        tone="danger"
        title="Couldn’t save the plan"
        message="Your changes are still here. Check that the device has free space, then save again."
      />
    );
  }
  return note === null ? null : <Notice message={note} testID="plan-editor-note" />;
}
