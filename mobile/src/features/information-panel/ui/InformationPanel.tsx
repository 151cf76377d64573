import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import { PassthroughView } from '@/shared/ui';

import { PanelContent, type InformationPanelProps } from './PanelContent';

/** The share of its parent's height that the panel covers when it opens. */
export const PANEL_HEIGHT_FRACTION = 0.5;
const SNAP_POINTS = [`${PANEL_HEIGHT_FRACTION * 100}%`, '85%'];

function PanelBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="rounded-t-sheet border border-b-0 border-line bg-page" />;
}

function PanelHandle(): ReactElement {
  return (
    <View className="items-center py-sm">
      <View className="h-xs w-xxxl rounded-full bg-line" />
    </View>
  );
}

/** A bottom sheet over its parent, which stays usable above it. */
export function InformationPanel(props: InformationPanelProps): ReactElement | null {
  const { point, close } = props.panel;
  const isOpen = point !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isOpen || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        close();
        return true;
      });
      return () => subscription.remove();
    }, [isOpen, close]),
  );

  if (!isOpen) return null;
  return (
    <PassthroughView className="absolute bottom-0 h-full w-full max-w-column self-center">
      <BottomSheet
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        enablePanDownToClose
        onClose={close}
        backgroundComponent={PanelBackground}
        handleComponent={PanelHandle}
        // By default the sheet is one "adjustable" element, which hides its content from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <PanelContent point={point} {...props} />
      </BottomSheet>
    </PassthroughView>
  );
}
