export const contacts = {
  title: 'Contacts',
  openEmergency: 'Emergency call and my position',
  groups: {
    police: { title: 'Police and lake patrol', chip: 'Police' },
    rescue: { title: 'Rescue', chip: 'Rescue' },
    harbourMaster: { title: 'Harbour masters and operators', chip: 'Harbours' },
    authority: { title: 'Authorities', chip: 'Authorities' },
    shipOperator: { title: 'Passenger ships', chip: 'Ships' },
  },
  call: 'Call {{name}}',
  openWebsite: 'Open website',
  openWebsiteOf: 'Open the website of {{name}}',
  noPhone: 'Phone number not known',
  sourceYear: 'Details as of {{year}}',
  empty: { title: 'No contacts', message: 'The lifebuoy above leads to the emergency numbers.' },
  failure: {
    phone: { title: 'This device cannot make calls', message: 'Dial this number on a phone:' },
    web: { title: 'The page did not open', message: 'Open this address in a browser:' },
  },
  emergency: {
    title: 'Emergency',
    services: {
      lakeRescue: 'Lake rescue and fire',
      police: 'Police',
      ambulance: 'Ambulance',
      airRescue: 'Air rescue',
      general: 'General',
      poisoning: 'Poisoning',
    },
    topicsTitle: 'What to say',
    topics: {
      where: {
        title: 'Where you are',
        description: 'Switch to speaker, come back here and read out your position.',
      },
      what: { title: 'What happened', description: 'Is anyone hurt, missing or in the water?' },
      who: {
        title: 'Who you are',
        description: 'Your name, how many you are, and what your boat looks like.',
      },
    },
  },
  position: {
    title: 'Your position',
    staleTitle: 'Your last known position',
    wgs84: 'Latitude and longitude (WGS84)',
    lv95: 'Swiss coordinates (LV95)',
    atLandmark: 'At {{name}}',
    fromLandmark: '{{distance}} {{direction}} of {{name}}',
    outside: 'You are away from the charted lakes. Read out the coordinates. Abroad, call 112.',
    stale: 'No GPS signal. This position is up to {{minutes}} min old: say so when you call.',
    noFix: {
      title: 'Looking for your position …',
      message: 'Do not wait for it. Call, and describe the shore that you can see.',
    },
    noAccess: {
      title: 'Location is off',
      message: 'You can call without it. Describe the shore that you can see.',
      action: 'Turn on location',
    },
  },
};
