import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RouteChart } from '@/entities/map';
import { PlanHeading } from '@/entities/plan';
import { Badge, Card, ListRow, Text } from '@/shared/ui';

import type { PlanCardModel } from '../model/planCardModel';

const CHART_HEIGHT = 132;

export function PlanCard({
  route,
  routeLabel,
  heading,
  details,
  updatedDay,
}: PlanCardModel): ReactElement {
  return (
    <Card padding="none">
      <RouteChart height={CHART_HEIGHT} route={route} accessibilityLabel="Route" />
      <View className="absolute left-sm top-sm">
        <Badge tone="overlay" label={routeLabel} />
      </View>
      <View className="gap-sm p-card">
        <PlanHeading {...heading} />
        <View className="flex-row items-baseline gap-sm">
          <Text size="detail" color="secondary" className="flex-1">
            {details}
          </Text>
          <Text size="hint" color="quiet">
            {updatedDay}
          </Text>
        </View>
      </View>
    </Card>
  );
}

export function UnreadablePlanCard(): ReactElement {
  return (
    <Card padding="rows">
      <ListRow
        icon="warning-outline"
        title="This plan can’t be read"
        hint="It stays on your device unchanged, unless you delete it."
      />
    </Card>
  );
}
