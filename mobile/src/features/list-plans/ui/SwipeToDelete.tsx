import { clsx } from 'clsx';
import { useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, Text, Touchable } from '@/shared/ui';

interface SwipeToDeleteProps {
  onPress: () => void;
  onDelete: () => void;
}

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** A swipe reveals the Delete button. A long press and a screen reader action also delete. */
export function SwipeToDelete({
  onPress,
  onDelete,
  children,
}: PropsWithChildren<SwipeToDeleteProps>): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function requestDelete(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <Touchable
          accessibilityLabel="Delete"
          aria-hidden={!isSwiped}
          tabIndex={isSwiped ? 0 : -1}
          className={clsx(
            'ml-sm items-center justify-center gap-xs rounded-card bg-danger px-xxl',
            !isSwiped && 'opacity-0',
          )}
          onPress={requestDelete}
        >
          <Icon name="trash-outline" size="xl" color="onAccent" />
          <Text size="detail" weight="bold" color="onAccent">
            Delete
          </Text>
        </Touchable>
      )}
    >
      <Touchable
        isLabelledByContent
        accessibilityActions={DELETE_ACTIONS}
        onAccessibilityAction={onDelete}
        onPress={isSwiped ? undefined : onPress}
        onLongPress={isSwiped ? undefined : onDelete}
        testID="plans-list-card"
      >
        {children}
      </Touchable>
    </Swipeable>
  );
}
