export const map = {
  speed: 'Speed',
  shore: 'Shore',
  controls: {
    anchor: 'Anchor',
    emergency: 'Emergency',
    myPoints: 'My Points',
    search: 'Search',
    layers: 'Layers and legend',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    centre: 'Centre',
  },
  status: {
    locationOff: 'Location off — tap to enable',
    waiting: 'Waiting for GPS',
    lost: 'No GPS signal',
    inaccurate: 'GPS ±{{accuracy}}: no zone warnings',
    outsideCoverage: 'You are outside this chart',
    speedWarningOff: 'Speed warning off',
    localBans: 'Not all local bans are charted',
  },
  access: {
    blocked: {
      title: 'Allow location in the settings',
      message:
        'Seelotse may not use your location. Choose Location in the system settings and allow it, then come back.',
    },
    servicesOff: {
      title: 'Turn on location services',
      message:
        'Location is switched off for the whole device. Turn it on in the system settings, then come back.',
    },
  },
  layers: {
    zones: 'Zones',
    places: 'Places',
    speedShore: {
      title: 'Speed zones',
      description: '10 km/h within 300 m of the shore. Darker: the inner 150 m',
    },
    exclusion: { title: 'Exclusion zones', description: 'No entry. A dashed edge is approximate' },
    sportBan: { title: 'Sport bans', description: 'Windsurfing, kitesurfing or wakeboarding' },
    ports: 'Ports',
    stations: 'Ship stations',
    points: 'My Points',
    shoals: 'Shoals',
    shoalsDescription: 'Always shown. Not all are charted',
    hint: 'Hiding a zone does not turn off its warning. Local bans at baths and harbour entrances, and orders of the cantons, are not all charted.',
    baseMap: 'Base map',
    google: 'Google',
    outline: 'Built-in chart',
    baseMapHint: 'The built-in chart works offline and never contacts Google.',
  },
  shoal: {
    subtitle: 'Shoal · position approximate',
    message:
      'This shoal may lie up to 500 m from the symbol, and the app gives no alarm for it. Keep a lookout for the marks on the water. The chart shows no depths.',
  },
  search: {
    field: 'Port, ship station or point',
    kinds: { port: 'Port', station: 'Ship station', point: 'My point' },
    emptyTitle: 'Nothing found for “{{query}}”',
    emptyMessage: 'Try the name of a village, a port or one of your points.',
  },
};
