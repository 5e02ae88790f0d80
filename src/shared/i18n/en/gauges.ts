export const gauges = {
  title: 'Lake Conditions',
  refresh: 'Refresh',
  refreshing: 'Refreshing',
  measured: '{{station}} · measured {{time}}',
  stale: 'stale',
  noReading: 'No reading at the moment',
  temperature: {
    title: 'Water temperature',
    station: 'Linth at Weesen',
    explanation: 'Outflow of Lake Walen,\nnot Lake Zurich',
  },
  waterPolice: {
    title: 'Temperature of Lake Zurich',
    description: 'On the water police’s website',
  },
  levels: 'Water levels',
  obersee: 'Obersee',
  levelUnit: 'm a.s.l.',
  fromMean: 'from {{month}} mean',
  danger: {
    label: 'Flood danger {{level}} of 5: {{name}}',
    minimal: 'none or low',
    moderate: 'moderate',
    considerable: 'considerable',
    high: 'high',
    veryHigh: 'very high',
  },
  chart: {
    level: 'Water level over 7 days: from {{min}} to {{max}} metres above sea level',
    temperature: 'Water temperature over 7 days: from {{min}} to {{max}} °C',
    loading: 'Loading the last 7 days …',
    unavailable: 'The last 7 days are not available at the moment.',
  },
  offline: {
    cached: 'These are the last values received. They update when you are back online.',
    title: 'No values yet',
    message: 'Go online once. After that, the last values stay available offline.',
  },
  failed: {
    title: 'Could not update the values',
    cached: 'These are the last ones received. Seelotse tries again every minute.',
    message: 'The federal measuring service did not answer. Try again in a minute.',
  },
  source:
    'Swiss time. The lake gauges have no thermometer.\nSource: Federal Office for the Environment (BAFU)',
};
