import type { TrackRanking, TrackSystem } from '@thirty-west/core/oceanic';
import type { ReactElement } from 'react';

import { TrackCard } from '@/entities/tracks';
import { Section } from '@/shared/ui';

import { createUnsuitableCards } from '../model/unsuitableCards';

interface UnsuitableTracksProps {
  ranking: TrackRanking;
  system: TrackSystem;
  now: Date;
  onShowDetails: (trackKey: string) => void;
}

export function UnsuitableTracks({
  ranking,
  system,
  now,
  onShowDetails,
}: UnsuitableTracksProps): ReactElement | null {
  const cards = createUnsuitableCards(ranking, system, now);
  if (cards.length === 0) return null;
  return (
    <Section title="Not for this flight">
      {cards.map((card) => (
        <TrackCard key={card.key} card={card} onShowDetails={onShowDetails} />
      ))}
    </Section>
  );
}
