import type { AircraftCategory } from '@thirty-west/core/aircraft';
import { useState, type ReactElement } from 'react';

import { updateDraft, usePlanDraftStore } from '@/entities/plan';
import { useSettings } from '@/entities/settings';
import { AircraftList, CategoryFilter, listAircraftSections } from '@/features/pick-aircraft';
import type { StackPageProps } from '@/shared/navigation';
import { Column, EmptyState, Screen, ScrollContent, SearchField, StackHeader } from '@/shared/ui';

export function AircraftPickerPage({ navigation }: StackPageProps<'AircraftPicker'>): ReactElement {
  const settings = useSettings();
  const selectedId = usePlanDraftStore(({ draft }) => draft.aircraftId);
  const [text, setText] = useState('');
  const [category, setCategory] = useState<AircraftCategory | null>(null);
  const sections = listAircraftSections(text, category);

  function selectAircraft(aircraftId: string): void {
    updateDraft({ aircraftId });
    navigation.popTo('PlanEditor');
  }

  function clearFilters(): void {
    setText('');
    setCategory(null);
  }

  return (
    <Screen testID="aircraft-picker-screen">
      <StackHeader title="Choose an aircraft" />
      <Column className="gap-md pb-xs">
        <SearchField
          label="Search aircraft"
          placeholder="Name or type code"
          value={text}
          onChangeText={setText}
        />
        <CategoryFilter value={category} onChange={setCategory} />
      </Column>
      {sections.length > 0 ? (
        <AircraftList
          sections={sections}
          selectedId={selectedId}
          units={settings}
          onSelect={selectAircraft}
        />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="search"
            title="No aircraft found"
            message="Try a maker, a model or a type code such as B738."
            action={{ label: 'Show all', onPress: clearFilters }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
