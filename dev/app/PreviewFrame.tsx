import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { FONT_FAMILIES, RADII, SPACING, TYPE_SCALE, useColors } from '@/shared/theme';

/** Narrower windows are filled, which is how phone and tablet layouts are tried. */
const MIN_DESKTOP_WIDTH = 900;

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  fullSize: { flex: 1, width: '100%', overflow: 'hidden' },
  phoneSize: { flex: 1, width: 390, maxHeight: 844, borderRadius: RADII.sheet, overflow: 'hidden' },
  banner: {
    ...TYPE_SCALE.tiny,
    fontFamily: FONT_FAMILIES.medium,
    textAlign: 'center',
    padding: SPACING.xs,
  },
});

/** Shows the app at phone size in a desktop browser, and marks sample data as such. */
export function PreviewFrame({
  hasSampleData,
  children,
}: PropsWithChildren<{ hasSampleData: boolean }>): ReactElement {
  const colors = useColors();
  const { width } = useWindowDimensions();
  return (
    <View style={[styles.window, { backgroundColor: colors.line }]}>
      <View style={width >= MIN_DESKTOP_WIDTH ? styles.phoneSize : styles.fullSize}>
        {hasSampleData && (
          <Text style={[styles.banner, { backgroundColor: colors.fill, color: colors.quiet }]}>
            Sample data: tracks, weather, US plates, simulator
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}
