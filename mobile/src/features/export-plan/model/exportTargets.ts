import type { ExportTarget } from '@thirty-west/core/settings';

interface TargetGuide {
  name: string;
  instructions: string;
  directories: { label: string; path: string }[];
  caveat: string;
}

const DIRECT_LEGS_CAVEAT =
  'Waypoints are written as positions, so they don’t depend on your navigation data. The cockpit shows direct legs, and some aircraft rename or drop them: copy the route text for those.';

export const TARGET_GUIDES: Record<ExportTarget, TargetGuide> = {
  msfs2024: {
    name: 'MSFS 2024',
    instructions:
      'Send the file to your computer and load it from the simulator’s tablet (EFB). Any folder works. The usual one is:',
    directories: [
      {
        label: 'Microsoft Store',
        path: '%LOCALAPPDATA%\\Packages\\Microsoft.Limitless_8wekyb3d8bbwe\\LocalState',
      },
      { label: 'Steam', path: '%APPDATA%\\Microsoft Flight Simulator 2024\\LocalState' },
    ],
    caveat: DIRECT_LEGS_CAVEAT,
  },
  msfs2020: {
    name: 'MSFS 2020',
    instructions:
      'Send the file to your computer and load it on the simulator’s World Map. Any folder works. The usual one is:',
    directories: [
      {
        label: 'Microsoft Store',
        path: '%LOCALAPPDATA%\\Packages\\Microsoft.FlightSimulator_8wekyb3d8bbwe\\LocalState',
      },
      { label: 'Steam', path: '%APPDATA%\\Microsoft Flight Simulator\\LocalState' },
    ],
    caveat: DIRECT_LEGS_CAVEAT,
  },
  xplane: {
    name: 'X-Plane 11/12',
    instructions: 'Send the file to your computer, then load it in the FMS or GPS. It must be in:',
    directories: [{ label: 'Inside the X-Plane folder', path: 'Output/FMS plans' }],
    caveat: `${DIRECT_LEGS_CAVEAT} X-Plane may warn about the data cycle. If it doesn’t know an airport, change ADEP or ADES at the top of the file to DEP or DES.`,
  },
};
