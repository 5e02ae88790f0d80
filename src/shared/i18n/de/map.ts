import type { map as english } from '../en/map';

export const map: typeof english = {
  speed: 'Tempo',
  shore: 'Ufer',
  controls: {
    anchor: 'Anker',
    emergency: 'Notfall',
    myPoints: 'Meine Punkte',
    search: 'Suchen',
    layers: 'Ebenen und Legende',
    zoomIn: 'Vergrössern',
    zoomOut: 'Verkleinern',
    centre: 'Zentrieren',
  },
  status: {
    locationOff: 'Standort aus – zum Einschalten tippen',
    waiting: 'Warte auf GPS',
    lost: 'Kein GPS-Signal',
    inaccurate: 'GPS ±{{accuracy}}: keine Zonenwarnungen',
    outsideCoverage: 'Du bist ausserhalb dieser Karte',
    speedWarningOff: 'Tempowarnung aus',
    localBans: 'Nicht alle örtlichen Verbote sind erfasst',
  },
  access: {
    blocked: {
      title: 'Standort in den Einstellungen erlauben',
      message:
        'Seelotse darf deinen Standort nicht verwenden. Wähle in den Systemeinstellungen «Standort», erlaube ihn und komm zurück.',
    },
    servicesOff: {
      title: 'Ortungsdienste einschalten',
      message:
        'Die Ortung ist auf dem ganzen Gerät ausgeschaltet. Schalte sie in den Systemeinstellungen ein und komm zurück.',
    },
  },
  layers: {
    zones: 'Zonen',
    places: 'Orte',
    speedShore: {
      title: 'Uferzonen',
      description: '10 km/h bis 300 m vom Ufer. Dunkler: die inneren 150 m',
    },
    exclusion: { title: 'Sperrzonen', description: 'Keine Einfahrt. Gestrichelt: Grenze ungefähr' },
    sportBan: { title: 'Sportverbote', description: 'Windsurfen, Kitesurfen oder Wakeboarden' },
    ports: 'Häfen',
    stations: 'Schiffstationen',
    points: 'Meine Punkte',
    shoals: 'Untiefen',
    shoalsDescription: 'Immer sichtbar. Nicht alle sind erfasst',
    hint: 'Eine ausgeblendete Zone warnt weiterhin. Örtliche Verbote bei Badeanlagen und Hafeneinfahrten sowie Verfügungen der Kantone sind nicht alle erfasst.',
    baseMap: 'Grundkarte',
    google: 'Google',
    outline: 'Eigene Seekarte',
    baseMapHint: 'Die eigene Seekarte funktioniert offline und kontaktiert Google nie.',
  },
  shoal: {
    subtitle: 'Untiefe · Position ungefähr',
    message:
      'Diese Untiefe kann bis 500 m vom Symbol entfernt liegen, und die App warnt nicht davor. Achte auf die Zeichen im Wasser. Die Karte zeigt keine Tiefen.',
  },
  search: {
    field: 'Hafen, Schiffstation oder Punkt',
    kinds: { port: 'Hafen', station: 'Schiffstation', point: 'Mein Punkt' },
    emptyTitle: 'Nichts gefunden für «{{query}}»',
    emptyMessage: 'Versuch es mit einem Dorf, einem Hafen oder einem deiner Punkte.',
  },
};
