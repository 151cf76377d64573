import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Confirmation } from '@/shared/ui';

/** While `isActive`, asks before the screen is left by a button, a gesture or Android's back. */
export function DiscardChangesGuard({ isActive }: { isActive: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <Confirmation
      icon="document-text-outline"
      title="Discard your changes?"
      message="This plan has changes that aren’t saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
