interface DataSource {
  title: string;
  credit: string;
}

export const DATA_SOURCE_GROUPS: { title: string; sources: DataSource[] }[] = [
  {
    title: 'On this device',
    sources: [
      {
        title: 'Airports and runways',
        credit:
          'OurAirports contributors, February 2026, as packaged by Tabletop Android. Open Database License 1.0.',
      },
      {
        title: 'Airways, navaids, fixes and frequencies',
        credit:
          'FlightGear data, © Robin A. Peel and the FlightGear team. GNU GPL, version 2 or later. Your simulator’s data is newer, so some names will differ.',
      },
      {
        title: 'Oceanic gateways',
        credit:
          'Positions compiled from FAA data, the VATSIM UK sector file, the lidojs point list and FlightGear data.',
      },
      {
        title: 'Aircraft',
        credit:
          'Model-estimated figures, compared with OpenAP (TU Delft), Poll-Schumann and FSEconomy data. They are not manufacturer data.',
      },
      { title: 'Coastlines and borders', credit: 'Natural Earth. Public domain.' },
      {
        title: 'Magnetic variation',
        credit: 'World Magnetic Model 2025, by NOAA and the British Geological Survey.',
      },
    ],
  },
  {
    title: 'Online',
    sources: [
      {
        title: 'Oceanic tracks',
        credit: 'The FAA for the North Atlantic, and the US Department of Defense for the Pacific.',
      },
      {
        title: 'Weather',
        credit:
          'NOAA’s Global Forecast System and Aviation Weather Center. Public domain. NOAA does not endorse this app.',
      },
      {
        title: 'Airport charts',
        credit:
          'FAA terminal procedures in the US. Our own diagrams are drawn from the airport and FlightGear data above.',
      },
      {
        title: 'Base map',
        credit: '© Mapbox and © OpenStreetMap contributors, where the map shows their mark.',
      },
    ],
  },
  {
    title: 'Type, icons and software',
    sources: [
      { title: 'Inter', credit: 'The Inter Project Authors. SIL Open Font License 1.1.' },
      { title: 'Ionicons', credit: 'Ionic. MIT License.' },
      { title: 'PDF.js', credit: 'Mozilla Foundation. Apache License 2.0.' },
    ],
  },
];
