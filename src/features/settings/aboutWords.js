export const PRIVACY = [
  'Stopside collects no personal data. It has no accounts and no analytics.',
  'Your favourites, settings and journeys are kept on this phone only.',
  'To show times and plan journeys, the app sends the stops and places that you ask about, and your position rounded to about 100 metres. Our server uses them to answer, and keeps no record of who asked.',
  'If you turn on alert notifications, we keep an anonymous token and the codes of your favourite stops. Turning them off deletes both.',
];

const OPEN_GOVERNMENT_LICENCE =
  'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/';

// The providers' licences set this wording.
export function dataCredits(year) {
  return [
    {
      name: 'Department for Transport',
      credit:
        'Bus times, disruption, stops and towns. Contains public sector information licensed under the Open Government Licence v3.0.',
      url: OPEN_GOVERNMENT_LICENCE,
    },
    {
      name: 'National Rail',
      credit:
        'Train times and incidents from Rail Delivery Group. Powered by National Rail Enquiries.',
      url: 'https://www.nationalrail.co.uk/',
    },
    {
      name: 'Transport for London',
      credit:
        'Powered by TfL Open Data. Contains OS data © Crown copyright and database rights 2016 and Geomni UK Map data © and database rights [2019].',
      url: 'https://tfl.gov.uk/',
    },
    {
      name: 'Ordnance Survey',
      credit: `Streets and postcodes. Contains OS data © Crown copyright and database right ${year}. Contains Royal Mail data © Royal Mail copyright and database right ${year}. Contains National Statistics data © Crown copyright and database right ${year}.`,
      url: OPEN_GOVERNMENT_LICENCE,
    },
  ];
}

export const MAP_TERMS = [
  {
    name: 'Google Maps terms',
    credit: 'Maps come from Google, and their use is subject to its terms.',
    url: 'https://maps.google.com/help/terms_maps/',
  },
  {
    name: 'Google privacy policy',
    credit: 'Google is asked for the part of the map that you look at.',
    url: 'https://policies.google.com/privacy',
  },
];
