export const menu = {
  groups: { onBoard: 'On board', guide: 'Lake guide', app: 'App' },
  entries: {
    MyPoints: { title: 'My Points', description: 'Your spots and notes' },
    AnchorGuard: { title: 'Anchor Guard', description: 'Wakes you when the anchor drags' },
    Emergency: { title: 'Emergency', description: 'Numbers, and your position to read out' },
    Info: { title: 'Info', description: 'Rules, signals and safety' },
    Contacts: { title: 'Contacts', description: 'Police, rescue, harbours and authorities' },
    Settings: { title: 'Settings', description: 'Units, sport, offline chart and language' },
    Privacy: { title: 'Privacy', description: 'What stays on this device' },
    About: { title: 'About', description: 'Version, sources and licences' },
  },
  settings: {
    onTheWater: 'On the water',
    speedUnit: 'Main speed unit',
    speedWarning: 'Speed warning',
    speedWarningDescription: 'Banner and vibration above the limit, while the app is open',
    display: 'Display',
    language: 'Language',
    theme: 'Appearance',
    themes: { system: 'Automatic', day: 'Day', night: 'Night' },
    errors: {
      unreadable: 'Your saved settings could not be read, so the defaults are in use.',
      writeFailed: 'The change applies now, but could not be saved. Free up some storage.',
    },
  },
  about: {
    version: 'Version {{version}} · content of {{contentDate}}',
    sourcesTitle: 'Sources and licences',
    sources: {
      shoreline: {
        title: 'Shoreline and borders',
        description:
          '{{attribution}}. Accurate to about {{accuracyM}} m. Data of the Bundesamt für Statistik (BFS), GEOSTAT, is licensed for non-commercial use.',
      },
      placeNames: { title: 'Place names', description: 'GeoNames, CC BY 4.0' },
      law: {
        title: 'Rules and zones',
        description:
          'Federal and cantonal navigation law as of January 2027, summarised by an AI model. Not legal advice; local orders are not complete.',
      },
      ports: {
        title: 'Ports and contacts',
        description:
          'Compiled by an AI model from public sources of various years. Positions: swisstopo. Confirm details with the operator.',
      },
      ships: {
        title: 'Ship stations and timetable',
        description: 'opentransportdata.swiss and the operators',
      },
      gauges: { title: 'Water level and temperature', description: 'Bundesamt für Umwelt BAFU' },
      artwork: {
        title: 'Typeface and icons',
        description: 'Inter, SIL Open Font License 1.1. Material Design Icons, Apache License 2.0.',
      },
    },
  },
  sport: {
    title: 'Sport profile',
    description: 'Shows the bans for your sport and warns you when you enter one.',
    offerTitle: 'Turn off the speed warning?',
    offerMessage:
      'The speed limits bind motor vessels only. Turn the warning on again before you take a motorboat.',
    turnOff: 'Turn off',
    keepOn: 'Keep it on',
  },
};
