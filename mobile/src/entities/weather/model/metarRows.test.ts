import { DEFAULT_SETTINGS } from '@thirty-west/core/settings';

import { listMetarRows } from './metarRows';

const EMPTY_METAR = {
  raw: '',
  wind: null,
  visibility: null,
  clouds: [],
  temperatureC: null,
  dewpointC: null,
  pressureHpa: null,
};

test.each([
  ['Wind', 'Not reported', {}],
  ['Wind', 'Calm', { wind: { directionDeg: null, speedKt: 0, gustKt: null } }],
  ['Wind', 'Variable at 3 kt', { wind: { directionDeg: null, speedKt: 3, gustKt: null } }],
  ['Wind', '040° at 15 kt, gusts 28 kt', { wind: { directionDeg: 40, speedKt: 15, gustKt: 28 } }],
  [
    'Visibility',
    '10 SM or more',
    { raw: '10SM', visibility: { statuteMiles: 10, isLowerBound: true } },
  ],
  ['Visibility', '0.25 SM', { raw: '1/4SM FG', visibility: { statuteMiles: 0.25 } }],
  [
    'Visibility',
    '10 km or more',
    { raw: '9999', visibility: { statuteMiles: 6, isLowerBound: true } },
  ],
  ['Visibility', '4,000 m', { raw: '4000 BR', visibility: { statuteMiles: 2.49 } }],
  ['Visibility', '350 m', { raw: '0350 FG', visibility: { statuteMiles: 0.22 } }],
  ['Cloud', 'None reported', {}],
  [
    'Cloud',
    'Few at 1,200 ft\nObscured',
    {
      clouds: [
        { cover: 'FEW', baseFt: 1200 },
        { cover: 'OVX', baseFt: null },
      ],
    },
  ],
  ['Temperature', '0°C, dew point -3°C', { temperatureC: -0.2, dewpointC: -3 }],
  ['Pressure', '1013 hPa · 29.92 inHg', { pressureHpa: 1013.3 }],
])('%s reads %j', (label, value, fields) => {
  expect(listMetarRows({ ...EMPTY_METAR, ...fields }, DEFAULT_SETTINGS)).toContainEqual({
    label,
    value,
  });
});
