import type { ReactElement } from 'react';

import { useDeletePlan, type StoredPlan } from '@/entities/plan';
import { Confirmation } from '@/shared/ui';

interface DeletePlanConfirmationProps {
  storedPlan: StoredPlan;
  onClose: () => void;
}

export function DeletePlanConfirmation({
  storedPlan: { id, plan },
  onClose,
}: DeletePlanConfirmationProps): ReactElement {
  const deletion = useDeletePlan();
  return (
    <Confirmation
      icon="trash-outline"
      title={plan ? `Delete ${plan.dep} to ${plan.dest}?` : 'Delete the unreadable plan?'}
      message="This can’t be undone. Downloaded charts are kept."
      confirmLabel="Delete plan"
      isBusy={deletion.isPending}
      error={deletion.isError ? 'Couldn’t delete the plan. Try again.' : null}
      onConfirm={() => deletion.mutate(id, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
