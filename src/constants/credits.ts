interface Credit {
  name: string;
  /** The attribution in the source's own wording, which is not translated. */
  notice?: string;
  url: string;
}

interface CreditGroup {
  id: 'weather' | 'measurements' | 'terrain' | 'coast' | 'software' | 'licenses';
  credits: Credit[];
}

export const CREDIT_GROUPS: CreditGroup[] = [
  {
    id: 'weather',
    credits: [
      {
        name: 'Open-Meteo',
        notice:
          'Weather data by Open-Meteo.com, CC BY 4.0. ECMWF, DWD, NOAA, ECCC, Météo-France, MeteoSwiss, GeoSphere Austria, ItaliaMeteo, ČHMÚ, DMI, MET Norway',
        url: 'https://open-meteo.com/',
      },
    ],
  },
  {
    id: 'measurements',
    credits: [
      { name: 'MeteoSwiss', notice: 'Source: MeteoSwiss', url: 'https://www.meteoswiss.admin.ch/' },
      { name: 'Deutscher Wetterdienst', url: 'https://www.dwd.de/' },
      { name: 'Meteotrentino', url: 'https://www.meteotrentino.it/' },
      { name: 'NOAA CO-OPS', url: 'https://tidesandcurrents.noaa.gov/' },
    ],
  },
  {
    id: 'terrain',
    credits: [
      {
        name: 'Copernicus WorldDEM-30',
        notice:
          '© DLR e.V. 2010–2014 and © Airbus Defence and Space GmbH 2014–2018, provided under COPERNICUS by the EU and ESA',
        url: 'https://doi.org/10.5270/ESA-c5d3d65',
      },
      {
        name: 'ESA WorldCover',
        notice: '© ESA WorldCover 2021, CC BY 4.0',
        url: 'https://esa-worldcover.org/',
      },
      {
        name: 'Sonny’s terrain models',
        notice: 'Sonny, CC BY 4.0',
        url: 'https://sonny.4lima.de/',
      },
      {
        name: 'SRTM',
        notice: 'NASA Shuttle Radar Topography Mission',
        url: 'https://www.earthdata.nasa.gov/',
      },
    ],
  },
  {
    id: 'coast',
    credits: [
      {
        name: 'TICON-4',
        notice: 'Hart-Davis, Dettmering, Seitz 2025; Neaps tide database, CC BY 4.0',
        url: 'https://doi.org/10.17882/109129',
      },
      {
        name: 'OpenStreetMap',
        notice: '© OpenStreetMap contributors, ODbL',
        url: 'https://www.openstreetmap.org/copyright',
      },
    ],
  },
  {
    id: 'software',
    credits: [
      {
        name: 'National Park',
        notice: 'SIL Open Font License 1.1',
        url: 'https://fonts.google.com/specimen/National+Park',
      },
      {
        name: 'Lucide',
        notice: '© Lucide contributors, ISC License',
        url: 'https://lucide.dev/license',
      },
    ],
  },
  {
    id: 'licenses',
    credits: [
      { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
      { name: 'ODbL 1.0', url: 'https://opendatacommons.org/licenses/odbl/1-0/' },
    ],
  },
];
