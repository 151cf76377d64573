import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { PdfViewer } from '@/shared/pdf';
import { IconButton, StickyActions, Text } from '@/shared/ui';

const ZOOM_STEP_FACTOR = 2;

export function ViewerToolbar({
  state,
  view,
  changeView,
  zoomBy,
}: Omit<PdfViewer, 'htmlViewProps'>): ReactElement {
  const { pageNumber, rotationDeg } = view;
  const isDisabled = state.type !== 'drawn';
  const pageCount = isDisabled ? 0 : state.pageCount;

  return (
    <StickyActions>
      <View className="flex-1 flex-row items-center">
        {pageCount === 1 && (
          <Text size="hint" color="quiet" className="shrink">
            Pinch or double-tap to zoom
          </Text>
        )}
        {pageCount > 1 && (
          <View className="-ml-md shrink flex-row items-center">
            <IconButton
              label="Previous page"
              icon="chevron-back"
              variant="plain"
              isDisabled={pageNumber === 1}
              onPress={() => changeView({ pageNumber: pageNumber - 1 })}
            />
            <Text weight="bold" isTabular className="shrink text-center" aria-live="polite">
              {`${pageNumber} of ${pageCount}`}
            </Text>
            <IconButton
              label="Next page"
              icon="chevron-forward"
              variant="plain"
              isDisabled={pageNumber === pageCount}
              onPress={() => changeView({ pageNumber: pageNumber + 1 })}
            />
          </View>
        )}
      </View>
      <IconButton
        label="Zoom out"
        icon="remove"
        isDisabled={isDisabled}
        onPress={() => zoomBy(1 / ZOOM_STEP_FACTOR)}
      />
      <IconButton
        label="Zoom in"
        icon="add"
        isDisabled={isDisabled}
        onPress={() => zoomBy(ZOOM_STEP_FACTOR)}
      />
      <IconButton
        label="Rotate"
        icon="reload"
        isDisabled={isDisabled}
        onPress={() => changeView({ rotationDeg: (rotationDeg + 90) % 360 })}
      />
    </StickyActions>
  );
}
