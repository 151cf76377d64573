import type { ReactElement } from 'react';

import { IconButton } from '@/shared/ui';

import type { FollowMode } from '../model/useFollowMode';

export function FollowButton({
  isFollowing,
  startFollowing,
  stopFollowing,
}: FollowMode): ReactElement {
  return isFollowing ? (
    <IconButton
      label="Stop following the aircraft"
      icon="navigate"
      color="accent"
      onPress={stopFollowing}
    />
  ) : (
    <IconButton label="Follow the aircraft" icon="navigate-outline" onPress={startFollowing} />
  );
}
