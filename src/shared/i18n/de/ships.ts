import type { ships as english } from '../en/ships';

export const ships: typeof english = {
  title: 'Schiffstationen',
  search: 'Station suchen',
  runningToday: 'Fährt heute noch',
  noMatch: {
    title: 'Keine Station gefunden',
    message: 'Prüfe die Schreibweise oder sieh dir alle Stationen an.',
    action: 'Alle Stationen zeigen',
  },
  removedStation: 'Diese Station steht nicht mehr im Fahrplan',
  today: 'Heute · {{date}}',
  tomorrow: 'Morgen · {{date}}',
  previousDay: 'Vorheriger Tag',
  nextDay: 'Nächster Tag',
  chooseDate: '{{date}}. Datum wählen',
  showDay: 'Abfahrten: {{date}}',
  showEarlier: 'Frühere Abfahrten zeigen',
  hideEarlier: 'Frühere Abfahrten ausblenden',
  fullTimetable: 'Ganzer Fahrplan',
  nextDeparture: 'Nächste Abfahrt',
  line: 'Linie {{line}}',
  towards: 'nach {{direction}}',
  via: 'via {{stations}}',
  direct: 'direkt, an {{time}}',
  roundTrip: 'zurück um {{time}}',
  departureLabel: '{{time}} nach {{direction}}, Linie {{line}}',
  countdown: {
    now: 'jetzt',
    minutes: 'in {{minutes}} Min.',
    hours: 'in {{hours}} Std.',
    hoursAndMinutes: 'in {{hours}} Std. {{minutes}} Min.',
  },
  provisional: {
    title: 'Provisorische Zeiten.',
    checkWith: 'Prüfe sie vor der Fahrt bei {{operator}}.',
    checkWithOperator: 'Prüfe sie vor der Fahrt beim Schiffsbetrieb.',
  },
  empty: {
    notCovered: {
      short: 'Fahrplan nicht in der App',
      title: 'Der Fahrplan für diesen Tag ist nicht in der App',
      message: 'Gut möglich, dass Kursschiffe fahren. Die Zeiten findest du beim Schiffsbetrieb.',
    },
    noService: {
      short: 'Heute keine Abfahrten',
      title: 'Keine Abfahrten an diesem Tag',
      message: 'Versuch einen anderen Tag oder eine Station in der Nähe.',
    },
    allDeparted: {
      short: 'Heute keine Abfahrten mehr',
      title: 'Heute keine Abfahrten mehr',
      message: 'Das letzte Kursschiff des Tages hat abgelegt.',
    },
  },
  openOperator: 'Website {{operator}}',
  footer: 'Schweizer Zeit, ohne Verspätungen und Ausfälle.\nQuelle: opentransportdata.swiss',
};
