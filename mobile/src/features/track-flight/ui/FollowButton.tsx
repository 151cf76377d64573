import type { ReactElement } from 'react';

import { Button } from '@/shared/ui';

export function FollowButton({ onPress }: { onPress: () => void }): ReactElement {
  return <Button variant="pill" icon="navigate" label="Follow aircraft" onPress={onPress} />;
}
