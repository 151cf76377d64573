import type { MutationStatus } from '@tanstack/react-query';
import { formatDepartureTime, formatTrackName } from '@thirty-west/core/oceanic';
import type { RouteProposal } from '@thirty-west/core/plan';
import type { ReactElement } from 'react';

import { applyRouteProposal, usePlanDraftStore } from '@/entities/plan';
import { GenerationProgress, type GenerationState } from '@/features/edit-route';
import { useNow } from '@/shared/services';
import { Notice, type Action } from '@/shared/ui';

interface EditorStatusProps {
  generationState: GenerationState;
  saveStatus: MutationStatus;
  onCancelGeneration: () => void;
}

function createAlternativeAction(
  proposal: RouteProposal | undefined,
  now: Date,
): Action | undefined {
  if (!proposal?.route.track || !proposal.inputs.manualDepartAt) return undefined;
  const departure = formatDepartureTime(proposal.inputs.manualDepartAt, now);
  return {
    label: `Depart ${departure} and fly ${formatTrackName(proposal.route.track)}`,
    onPress: () => applyRouteProposal(proposal),
  };
}

/** The progress, error or note that stands above the editor's buttons. */
export function EditorStatus({
  generationState,
  saveStatus,
  onCancelGeneration,
}: EditorStatusProps): ReactElement | null {
  const note = usePlanDraftStore((state) => state.note);
  const now = useNow();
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
  if (note === null) return null;
  return (
    <Notice
      message={note.message}
      action={createAlternativeAction(note.alternative, now)}
      testID="plan-editor-note"
    />
  );
}
