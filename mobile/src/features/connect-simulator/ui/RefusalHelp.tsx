import type { ReactElement } from 'react';

import { Notice } from '@/shared/ui';

import { PERMISSION_HELP } from '../model/permissionHelp';

interface RefusalHelpProps {
  addressText: string;
  onOpenSettings: () => void;
}

/** A WebSocket does not say why it failed, so this names each likely cause. */
export function RefusalHelp({ addressText, onOpenSettings }: RefusalHelpProps): ReactElement {
  return (
    <Notice
      tone="danger"
      title={`Couldn’t reach ${addressText}`}
      message={`Check that the bridge is running, on the same network, and allowed through the computer’s firewall.\n\nThe app also needs local network permission. ${PERMISSION_HELP}`}
      action={{ label: 'Open phone settings', onPress: onOpenSettings }}
      testID="simulator-refusal-help"
    />
  );
}
