import { MAX_CONTINGENCY_PCT, MAX_RESERVE_MIN } from '@thirty-west/core/settings';
import type { ReactElement } from 'react';

import { Section } from '@/shared/ui';

import type { SettingProps } from '../model/settingProps';
import { AmountField } from './AmountField';

export function ReserveSettings({ settings, onChange }: SettingProps): ReactElement {
  return (
    <Section title="Fuel reserves" note="For every plan">
      <AmountField
        name="Contingency"
        hint="Contingency, of trip fuel"
        icon="shield-checkmark-outline"
        unit="%"
        value={settings.contingencyPct}
        step={1}
        max={MAX_CONTINGENCY_PCT}
        onChange={(contingencyPct) => onChange({ contingencyPct })}
      />
      <AmountField
        name="Reserve"
        hint="Reserve, at cruise burn"
        icon="hourglass-outline"
        unit="min"
        value={settings.reserveMin}
        step={5}
        max={MAX_RESERVE_MIN}
        onChange={(reserveMin) => onChange({ reserveMin })}
      />
    </Section>
  );
}
