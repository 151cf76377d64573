import {
  OCEAN_NAMES,
  TRACK_SYSTEMS,
  type ParsedTracks,
  type TrackSystem,
} from '@thirty-west/core/oceanic';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';

import type { OceanTracksState } from '@/entities/tracks';
import { TrackAvailability } from '@/features/browse-tracks';
import {
  PasteResultNotice,
  PasteTracksSheet,
  RemovePastedTracksButton,
} from '@/features/paste-tracks';
import { Button, ChipGroup, useScrollContentProps } from '@/shared/ui';

const OCEAN_OPTIONS = TRACK_SYSTEMS.map((system) => ({
  value: system,
  label: OCEAN_NAMES[system],
}));

interface OceanTracksViewProps {
  system: TrackSystem;
  state: OceanTracksState;
  now: Date;
  /** Whether `children` show something even when the ocean has no tracks. */
  hasOwnContent: boolean;
  onSelectSystem: (system: TrackSystem) => void;
  onRefresh: () => Promise<unknown>;
}

/** What the tab and the editor's screen share: the choice of ocean, refreshing and pasting. */
export function OceanTracksView({
  system,
  state,
  now,
  hasOwnContent,
  onSelectSystem,
  onRefresh,
  children,
}: PropsWithChildren<OceanTracksViewProps>): ReactElement {
  const [isPasting, setIsPasting] = useState(false);
  const [pasteResult, setPasteResult] = useState<ParsedTracks | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const pastedTracks =
    state.kind === 'ready' ? state.tracks.filter(({ source }) => source === 'PASTED') : [];

  async function refreshTracks(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  function selectSystem(newSystem: TrackSystem): void {
    setPasteResult(null);
    onSelectSystem(newSystem);
  }

  function showPastedTracks(result: ParsedTracks): void {
    const systems = result.tracks.map((track) => track.system);
    setIsPasting(false);
    setPasteResult(result);
    if (!systems.includes(system)) onSelectSystem(systems[0] ?? system);
  }

  return (
    <>
      <ScrollView
        {...useScrollContentProps()}
        refreshControl={
          <RefreshControl refreshing={isRefreshing} onRefresh={() => void refreshTracks()} />
        }
      >
        <View className="flex-row flex-wrap items-center justify-between gap-sm">
          <ChipGroup
            accessibilityLabel="Ocean"
            options={OCEAN_OPTIONS}
            value={system}
            onChange={selectSystem}
          />
          <Button
            variant="text"
            icon="clipboard-outline"
            label="Paste"
            onPress={() => setIsPasting(true)}
          />
        </View>
        {pasteResult && pastedTracks.length > 0 && <PasteResultNotice {...pasteResult} />}
        <TrackAvailability
          system={system}
          state={state}
          now={now}
          isCompact={hasOwnContent}
          onRetry={() => void onRefresh()}
        />
        {children}
        <RemovePastedTracksButton tracks={pastedTracks} />
      </ScrollView>
      {isPasting && (
        <PasteTracksSheet onAdded={showPastedTracks} onClose={() => setIsPasting(false)} />
      )}
    </>
  );
}
