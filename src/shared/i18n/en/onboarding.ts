export const onboarding = {
  tagline: 'Your chart and guide for Lake Zurich, the Linth Canal and Lake Walen',
  location: {
    title: 'Why Seelotse asks for your location',
    speed: {
      title: 'Stay within the limits',
      description: 'See your speed and get a warning in shore zones.',
    },
    anchor: { title: 'Sleep at anchor', description: 'An alarm wakes you when the anchor drags.' },
    privacy: {
      title: 'Stay private',
      description: 'No account, no tracking. Your data stays on this device.',
    },
    continue: 'Continue',
    skip: 'Use without location',
  },
  disclaimer: {
    title: 'Before you cast off',
    summary: 'Seelotse assists navigation and does not replace official charts.',
    skipper: {
      title: 'You are the skipper',
      description: 'Keep a lookout. Signs, buoys and the authorities come first.',
    },
    chart: {
      title: 'The chart has limits',
      description:
        'It shows no depths, its shoreline is approximate, and not all local bans are charted.',
    },
    phone: {
      title: 'A phone can fail',
      description:
        'GPS, battery and sound can let you down. Test the anchor alarm before you rely on it.',
    },
    accept: 'I understand',
  },
};
