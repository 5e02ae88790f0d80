import type { zones as english } from '../en/zones';

export const zones: typeof english = {
  types: { speedShore: 'Tempozone', exclusion: 'Sperrzone', sportBan: 'Sportverbot' },
  banner: {
    speedTitle: 'Langsamer fahren',
    speedMessage: '{{name}}: {{limitKmh}} km/h',
    exclusionTitle: 'Sperrzone verlassen',
    approximateMessage: '{{name}}. Gelbe Bojen markieren die Grenze.',
    sportTitle: {
      windsurf: 'Windsurfen hier verboten',
      kite: 'Kitesurfen hier verboten',
      wakeboard: 'Wakeboarden hier verboten',
    },
    dismiss: 'Hinweis schliessen',
  },
  chip: {
    speedZone: '{{name}} · {{limitKmh}} km/h',
    shortestRoute: 'Nur kürzester Weg',
    ahead: 'Zone mit {{limitKmh}} km/h voraus',
  },
  rule: {
    noEntry: 'Befahren verboten',
    limit: '{{limitKmh}} km/h',
    upstreamLimit: '{{limitKmh}} km/h zu Berg',
    downstreamLimit: '{{limitKmh}} km/h zu Tal',
    bans: { windsurf: 'Kein Windsurfen', kite: 'Kein Kitesurfen', wakeboard: 'Kein Wakeboarden' },
    validFrom: 'Gilt ab {{from}}',
    validTo: 'Gilt bis {{to}}',
    validBetween: 'Gilt vom {{from}} bis {{to}}',
    approximate:
      'Der Rand ist ungefähr. Wo gelbe Bojen liegen, markieren sie die wirkliche Grenze.',
    source: 'Quelle: {{source}}',
  },
  detail: {
    title: 'Regeln an dieser Stelle',
    subtitle: '{{lake}} · {{distance}} vom Ufer',
    atShore: 'Am Ufer',
    noZone: {
      title: 'Hier ist keine Zone verzeichnet',
      message: 'Die allgemeinen Verkehrsregeln gelten trotzdem.',
      action: 'Vorschriften lesen',
    },
    land: {
      title: 'An Land',
      message:
        'Die Karte zeigt hier kein Wasser. Tippe auf einen See oder den Kanal, um die Regeln zu sehen.',
    },
    outsideCoverage: {
      title: 'Ausserhalb der Karte',
      message: 'Seelotse kennt nur die Regeln von Zürichsee, Linthkanal und Walensee.',
    },
    motorVessels: 'Tempolimiten gelten für Motorschiffe, auch für Segelboote unter Motor.',
    shorelineAccuracy:
      'Die Uferzonen sind aus einer Uferlinie berechnet, die auf etwa {{accuracyM}} m genau ist, und beidseits um so viel breiter gezeichnet.',
    incomplete:
      'Örtliche Verbote bei Badeanlagen und Hafeneinfahrten sowie Verfügungen der Kantone sind nicht alle verzeichnet. Beachte Tafeln und Bojen.',
  },
};
