import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { use, type ReactElement } from 'react';
import { View } from 'react-native';

import { ICON_SIZES, SPACING, useColors, useIsDarkTheme } from '@/shared/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** Not `adjustsFontSizeToFit`, which on iOS also shrinks text that fits if it has a line height. */
const MAX_LABEL_SCALE = 1.2;

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const blurTint = useIsDarkTheme() ? 'dark' : 'light';
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  return (
    <View
      className="absolute bottom-0 w-full max-w-tabBar self-center px-md"
      style={{ paddingBottom: Math.max(insets.bottom, SPACING.lg) }}
      onLayout={({ nativeEvent: { layout } }) => {
        // While another screen covers the tabs, the height may be reported as 0.
        if (layout.height > 0) reportHeight?.(layout.height);
      }}
    >
      <View className="overflow-hidden rounded-full border border-line">
        <BlurView tint={blurTint}>
          <View role="tablist" className="flex-row bg-translucentPage px-sm">
            {state.routes.map((route, index) => {
              const focused = index === state.index;
              const color = focused ? 'accent' : 'quiet';
              return (
                <Touchable
                  key={route.key}
                  role="tab"
                  accessibilityLabel={route.name}
                  aria-selected={focused}
                  accessibilityShowsLargeContentViewer
                  accessibilityLargeContentTitle={route.name}
                  className="flex-1 items-center gap-xxs py-sm"
                  onPress={() => navigation.navigate(route.name)}
                >
                  {descriptors[route.key]?.options.tabBarIcon?.({
                    focused,
                    color: colors[color],
                    size: ICON_SIZES.xl,
                  })}
                  <Text
                    size="tiny"
                    weight={focused ? 'bold' : 'medium'}
                    color={color}
                    numberOfLines={1}
                    maxFontSizeMultiplier={MAX_LABEL_SCALE}
                  >
                    {route.name}
                  </Text>
                </Touchable>
              );
            })}
          </View>
        </BlurView>
      </View>
    </View>
  );
}
