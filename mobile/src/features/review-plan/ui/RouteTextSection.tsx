import { formatRouteText } from '@thirty-west/core/export';
import type { FlightPlan } from '@thirty-west/core/plan';
import type { ReactElement } from 'react';

import { useNavCycle } from '@/entities/navigation';
import { Card, CopyButton, Section, Text } from '@/shared/ui';

export function RouteTextSection({ plan }: { plan: FlightPlan }): ReactElement {
  const cycle = useNavCycle();
  const routeText = formatRouteText(plan);
  return (
    <Section
      title="Route"
      note={cycle && `Cycle ${cycle} · simulation only`}
      action={<CopyButton text={routeText} accessibilityLabel="Copy route" />}
    >
      <Card>
        <Text weight="medium" selectable testID="plan-summary-route-text">
          {routeText}
        </Text>
      </Card>
    </Section>
  );
}
