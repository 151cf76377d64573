import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type RefObject } from 'react';
import { Keyboard, type ScrollView, type ViewProps } from 'react-native';

/** Props for a direct child of `scrollView`, which scrolls to that child when the keyboard opens. */
export function useRevealOnKeyboard(
  scrollView: RefObject<ScrollView | null>,
): Pick<ViewProps, 'onLayout'> {
  const childOffset = useRef(0);

  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', () =>
        scrollView.current?.scrollTo({ y: childOffset.current }),
      );
      return () => subscription.remove();
    }, [scrollView]),
  );

  return {
    onLayout: ({ nativeEvent }) => {
      childOffset.current = nativeEvent.layout.y;
    },
  };
}
