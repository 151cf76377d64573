import { FLIGHT_RULES, type FlightRules } from '@thirty-west/core/route';
import type { ReactElement } from 'react';

import { ChipGroup } from '@/shared/ui';

import type { DraftFieldProps } from '../model/draftFieldProps';

const RULES_OPTIONS = FLIGHT_RULES.map((rules) => ({ value: rules, label: rules }));

export function RouteOptions({ draft, onChange }: DraftFieldProps): ReactElement {
  const isVfr = draft.rules === 'VFR';

  function selectRules(rules: FlightRules): void {
    if (rules === draft.rules) return;
    const ifrRouteType = draft.route?.routeType ?? 'AIRWAY';
    onChange({ rules, routeType: rules === 'VFR' ? 'DIRECT' : ifrRouteType });
  }

  return (
    <>
      <ChipGroup
        accessibilityLabel="Flight rules"
        options={RULES_OPTIONS}
        value={draft.rules}
        onChange={selectRules}
      />
      <ChipGroup
        accessibilityLabel="Route type"
        options={[
          { value: 'AIRWAY', label: 'Airways', isDisabled: isVfr },
          { value: 'DIRECT', label: 'Direct' },
          { value: 'OCEANIC', label: 'Oceanic track', isDisabled: isVfr },
        ]}
        value={draft.routeType}
        onChange={(routeType) => onChange({ routeType })}
      />
    </>
  );
}
