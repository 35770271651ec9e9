export const PUBLISHERS = {
  buses: 'https://data.bus-data.dft.gov.uk',
  naptan: 'https://naptan.api.dft.gov.uk',
  ordnanceSurvey: 'https://api.os.uk',
  railTimetable: 'https://github.com',
  railData: 'https://api1.raildata.org.uk',
  tfl: 'https://api.tfl.gov.uk',
};

// prettier-ignore
export const REGIONS = [
  'all', 'england', 'scotland', 'wales', 'london', 'east_anglia', 'east_midlands', 'north_east',
  'north_west', 'south_east', 'south_west', 'west_midlands', 'yorkshire',
];

/** Every feed as `{ name, url, headers, params }`. One whose key is missing is left out. */
export function describeFeeds({ hosts = PUBLISHERS, keys = {}, region = 'all' } = {}) {
  const railProduct = (key, path) =>
    key && { url: `${hosts.railData}/${path}`, headers: { 'x-apikey': key } };
  const tfl = keys.tfl && { url: hosts.tfl, headers: { app_key: keys.tfl } };

  const feeds = {
    busTimetable: { url: `${hosts.buses}/timetable/download/gtfs-file/${region}/` },
    busRealtime: { url: `${hosts.buses}/avl/download/gtfsrt` },
    busSiri: { url: `${hosts.buses}/avl/download/bulk_archive` },
    busDisruptions: { url: `${hosts.buses}/disruptions/download/bulk_archive` },
    busCancellations: keys.busCancellations && {
      url: `${hosts.buses}/api/v1/siri-sx/cancellations/`,
      params: { api_key: keys.busCancellations },
    },
    stops: { url: `${hosts.naptan}/v1/access-nodes?dataFormat=csv` },
    localities: { url: `${hosts.naptan}/v1/nptg/localities` },
    openNames: {
      url: `${hosts.ordnanceSurvey}/downloads/v1/products/OpenNames/downloads?area=GB&format=CSV&redirect`,
    },
    railTimetable: {
      url: `${hosts.railTimetable}/planarnetwork/gb-transit/releases/latest/download/gtfs-national-rail-only.zip`,
    },
    railBoards: railProduct(
      keys.railBoards,
      '1010-live-departure-board---staff-version1_0/LDBSVWS/api/20220120',
    ),
    railServices: railProduct(
      keys.railServices,
      '1010-query-services-and-service-details1_0/LDBSVWS/api/20220120',
    ),
    railReasons: railProduct(
      keys.railReasons,
      '1010-reference-data1_0/LDBSVWS/api/ref/20211101/GetReasonCodeList',
    ),
    // The misspelling is the publisher's.
    railIncidents: railProduct(
      keys.railIncidents,
      '1010-knowlegebase-incidents-xml-feed1_0/incidents.xml',
    ),
    tflArrivals: tfl,
    tflStatus: tfl,
    tflStopDisruptions: tfl,
  };

  return Object.fromEntries(
    Object.entries(feeds)
      .filter(([, feed]) => feed)
      .map(([name, feed]) => [name, { name, ...feed }]),
  );
}
