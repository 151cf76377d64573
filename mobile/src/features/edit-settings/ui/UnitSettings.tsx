import { Picker } from '@react-native-picker/picker';
import { ALTITUDE_UNITS, DISTANCE_UNITS, MASS_UNITS, type Units } from '@thirty-west/core/units';
import type { ReactElement } from 'react';

import { FONT_FAMILIES, SPACING, TYPE_SCALE, useColors } from '@/shared/theme';
import { ListRow, RowGroup, Section } from '@/shared/ui';

import type { SettingProps } from '../model/settingProps';

const UNIT_NAMES: Record<Units[keyof Units], string> = {
  kg: 'Kilograms',
  lb: 'Pounds',
  nm: 'Nautical miles',
  km: 'Kilometres',
  ft: 'Feet',
  m: 'Metres',
};

const QUANTITIES = [
  { key: 'massUnit', title: 'Fuel', icon: 'scale-outline', units: MASS_UNITS },
  { key: 'distUnit', title: 'Distance', icon: 'swap-horizontal', units: DISTANCE_UNITS },
  { key: 'altUnit', title: 'Altitude', icon: 'swap-vertical', units: ALTITUDE_UNITS },
] as const;

/** iOS draws the picker as a wheel, which needs room for a second row to be seen. */
const WHEEL_HEIGHT = 2 * SPACING.target;

export function UnitSettings({ settings, onChange }: SettingProps): ReactElement {
  const colors = useColors();
  const textStyle = {
    color: colors.text,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TYPE_SCALE.body.fontSize,
  };

  return (
    <Section title="Units">
      <RowGroup>
        {QUANTITIES.map(({ key, title, icon, units }) => (
          <ListRow
            key={key}
            icon={icon}
            title={title}
            trailing={
              <Picker
                accessibilityLabel={`${title} unit`}
                mode="dropdown"
                selectedValue={settings[key]}
                onValueChange={(unit) => onChange({ [key]: unit })}
                dropdownIconColor={colors.quiet}
                style={{
                  ...textStyle,
                  width: '55%',
                  minHeight: SPACING.target,
                  borderWidth: 0,
                  backgroundColor: colors.page,
                  textAlign: 'right',
                }}
                itemStyle={{ ...textStyle, height: WHEEL_HEIGHT }}
              >
                {units.map((unit) => (
                  <Picker.Item key={unit} value={unit} label={UNIT_NAMES[unit]} />
                ))}
              </Picker>
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
