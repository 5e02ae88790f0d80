export const zones = {
  types: { speedShore: 'Speed zone', exclusion: 'Exclusion zone', sportBan: 'Sport ban' },
  banner: {
    speedTitle: 'Slow down',
    speedMessage: '{{name}}: {{limitKmh}} km/h',
    exclusionTitle: 'Leave the exclusion zone',
    approximateMessage: '{{name}}. Yellow buoys mark the real limit.',
    sportTitle: {
      windsurf: 'No windsurfing here',
      kite: 'No kitesurfing here',
      wakeboard: 'No wakeboarding here',
    },
    dismiss: 'Dismiss notice',
  },
  chip: {
    speedZone: '{{name}} · {{limitKmh}} km/h',
    shortestRoute: 'Shortest route only',
    ahead: '{{limitKmh}} km/h zone ahead',
  },
  rule: {
    noEntry: 'No entry',
    limit: '{{limitKmh}} km/h',
    upstreamLimit: '{{limitKmh}} km/h upstream',
    downstreamLimit: '{{limitKmh}} km/h downstream',
    bans: { windsurf: 'No windsurfing', kite: 'No kitesurfing', wakeboard: 'No wakeboarding' },
    validFrom: 'Applies from {{from}}',
    validTo: 'Applies until {{to}}',
    validBetween: 'Applies from {{from}} to {{to}}',
    approximate: 'The edge is approximate. Where there are yellow buoys, they mark the real limit.',
    source: 'Source: {{source}}',
  },
  detail: {
    title: 'Rules at this spot',
    subtitle: '{{lake}} · {{distance}} from shore',
    atShore: 'At the shore',
    noZone: {
      title: 'No zone charted here',
      message: 'The general rules of navigation still apply.',
      action: 'Read the regulations',
    },
    land: {
      title: 'On land',
      message: 'The chart shows no water here. Tap a lake or the canal to see its rules.',
    },
    outsideCoverage: {
      title: 'Outside the chart',
      message: 'Seelotse knows the rules of Lake Zurich, the Linth Canal and Lake Walen only.',
    },
    motorVessels: 'Speed limits bind motor vessels, including sailing boats under engine.',
    shorelineAccuracy:
      'The shore zones are computed from a shoreline that is accurate to about {{accuracyM}} m, and are drawn that much wider on both sides.',
    incomplete:
      'Local bans at baths and harbour entrances and orders of the cantons are not all charted. Follow the signs and buoys.',
  },
};
