import type { ReactElement } from 'react';

import { Section } from '@/shared/ui';

import type { SettingProps } from '../model/settingProps';
import { AmountField } from './AmountField';

export function WeatherOpacitySetting({ settings, onChange }: SettingProps): ReactElement {
  return (
    <Section title="Map">
      <AmountField
        name="Weather opacity"
        hint="Weather layer opacity"
        icon="rainy-outline"
        unit="%"
        value={Math.round(settings.weatherOpacity * 100)}
        step={10}
        max={100}
        onChange={(opacityPct) => onChange({ weatherOpacity: opacityPct / 100 })}
      />
    </Section>
  );
}
