import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const styles = StyleSheet.create({ passthrough: { pointerEvents: 'box-none' } });

/** Lays out controls over other content. Touches that miss its children reach that content. */
export function PassthroughView({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.passthrough, style]} {...viewProps} />;
}
