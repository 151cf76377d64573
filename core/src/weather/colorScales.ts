import type { WeatherLayer } from './tiles.ts';

export interface ColorStop {
  value: number;
  /** #RRGGBB */
  color: string;
  /** 0 to 1 */
  opacity: number;
}

export interface ColorScale {
  title: string;
  unit: string;
  /** Ascending. Colours blend linearly between stops and are clamped beyond the ends. */
  stops: readonly ColorStop[];
}

/** Mid-tones, which show over both the light and the dark chart. Magenta is left to the route. */
export const WEATHER_COLOR_SCALES: Record<WeatherLayer, ColorScale> = {
  precipitation: {
    title: 'Precipitation',
    unit: 'mm/h',
    stops: [
      { value: 0.1, color: '#4CC38A', opacity: 0 },
      { value: 0.5, color: '#4CC38A', opacity: 0.7 },
      { value: 2, color: '#1E9E5A', opacity: 0.9 },
      { value: 5, color: '#F2CE3D', opacity: 1 },
      { value: 10, color: '#F28A2E', opacity: 1 },
      { value: 20, color: '#D93025', opacity: 1 },
    ],
  },
  wind: {
    title: 'Wind at FL340',
    unit: 'kt',
    stops: [
      { value: 30, color: '#5AA9E6', opacity: 0 },
      { value: 60, color: '#4A9FE0', opacity: 0.55 },
      { value: 90, color: '#2FBFA8', opacity: 0.75 },
      { value: 120, color: '#E8CF45', opacity: 0.85 },
      { value: 150, color: '#F28A2E', opacity: 0.9 },
      { value: 180, color: '#D93025', opacity: 0.95 },
    ],
  },
  clouds: {
    title: 'Cloud cover',
    unit: '%',
    stops: [
      { value: 10, color: '#A3B0C2', opacity: 0 },
      { value: 40, color: '#A3B0C2', opacity: 0.3 },
      { value: 70, color: '#94A1B5', opacity: 0.6 },
      { value: 100, color: '#8592A8', opacity: 0.9 },
    ],
  },
};
