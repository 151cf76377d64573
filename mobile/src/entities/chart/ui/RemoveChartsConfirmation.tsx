import type { ReactElement } from 'react';

import { Confirmation } from '@/shared/ui';

import { useRemoveCharts } from '../model/chartQueries';
import type { ChartFilter } from '../model/chartRepository';

export interface ChartRemoval {
  /** Completes the question "Remove …?". */
  subject: string;
  filter: ChartFilter;
}

export function RemoveChartsConfirmation({
  subject,
  filter,
  onClose,
}: ChartRemoval & { onClose: () => void }): ReactElement {
  const { mutate, isPending, isError } = useRemoveCharts();
  return (
    <Confirmation
      icon="trash-outline"
      title={`Remove ${subject}?`}
      message="Downloading again needs a connection."
      confirmLabel="Remove"
      isBusy={isPending}
      error={isError ? 'Nothing was removed. Try again.' : null}
      onConfirm={() => mutate(filter, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
