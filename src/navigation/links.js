const parseCall = { seq: Number };

export const links = {
  prefixes: ['stopside://'],
  config: {
    // A linked screen opens over the tabs, so that Back leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      FirstLaunch: 'welcome',
      Tabs: {
        screens: {
          Nearby: 'nearby',
          Search: 'search',
          // A destination is handed over from Search as an object, and is never read from a link.
          Plan: {
            path: 'plan',
            stringify: { to: (place) => place?.name },
            parse: { to: () => undefined },
          },
          Favourites: 'favourites',
          Alerts: 'alerts',
        },
      },
      StopBoard: 'stops/:stopId',
      StopAlerts: 'stops/:stopId/alerts',
      Tracking: { path: 'track/:tripId', parse: parseCall },
      TripStops: { path: 'trips/:tripId', parse: parseCall },
      RouteDetail: 'routes/:routeId',
      AlertDetail: 'alerts/:alertId',
      Itinerary: 'itinerary/:itineraryId',
      Guidance: 'guidance',
      Settings: 'settings',
      About: 'about',
    },
  },
};
