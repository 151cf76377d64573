import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Icon, IconButton, Text, Touchable } from '@/shared/ui';

import type { TrackCardModel } from '../model/trackCardModel';

interface TrackCardProps {
  card: TrackCardModel;
  isSelected?: boolean;
  /** Makes the card one choice of a radio group. Without it, a press shows the details. */
  onSelect?: (key: string) => void;
  onShowDetails: (key: string) => void;
}

function TrackTile({ id, isSelected }: { id: string | null; isSelected?: boolean }): ReactElement {
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <View
      className={clsx(
        'min-h-xxxl min-w-xxxl items-center justify-center rounded-small px-xs',
        isSelected ? 'bg-accent' : 'bg-fill',
      )}
    >
      {id === null ? (
        <Icon name="shuffle" color={color} />
      ) : (
        <Text size="title" weight="bold" color={color}>
          {id}
        </Text>
      )}
    </View>
  );
}

/** An expired track's card is greyed out and ignores presses. */
export function TrackCard({
  card,
  isSelected,
  onSelect,
  onShowDetails,
}: TrackCardProps): ReactElement {
  const hasDetailsButton = card.id !== null && (onSelect !== undefined || card.isExpired);
  return (
    <View className={clsx('rounded-card border', isSelected ? 'border-accent' : 'border-line')}>
      <Touchable
        role={onSelect ? 'radio' : 'button'}
        aria-checked={isSelected}
        isLabelledByContent
        disabled={card.isExpired}
        className="gap-sm rounded-card p-card"
        onPress={() => (onSelect ?? onShowDetails)(card.key)}
        testID={`track-card-${card.id ?? 'off-track'}`}
      >
        <View className="flex-row items-center gap-md">
          <TrackTile id={card.id} isSelected={isSelected} />
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center justify-between gap-x-sm">
              <Text size="value" weight="bold">
                {card.title}
              </Text>
              {card.badge && <Badge {...card.badge} />}
            </View>
            <Text size="hint" color="quiet">
              {card.subtitle}
            </Text>
          </View>
        </View>
        <Text size="detail" color="secondary">
          {card.fixes}
        </Text>
        {card.note !== undefined && (
          <Text size="hint" weight="semibold">
            {card.note}
          </Text>
        )}
        {card.warning !== null && (
          <View className="flex-row gap-xs">
            <Icon name="warning" size="sm" color="caution" />
            <Text size="hint" weight="medium" color="caution" className="flex-1">
              {card.warning}
            </Text>
          </View>
        )}
        <View className="flex-row items-center gap-sm pr-xxl">
          {card.isPasted && <Badge label="Pasted" tone="accent" />}
          <Text size="hint" color="quiet" className="flex-1">
            {card.footnote}
          </Text>
        </View>
      </Touchable>
      {hasDetailsButton && (
        <View className="absolute bottom-0 right-0">
          <IconButton
            label={`Details of ${card.name}`}
            icon="information-circle-outline"
            color="quiet"
            variant="plain"
            onPress={() => onShowDetails(card.key)}
          />
        </View>
      )}
    </View>
  );
}
