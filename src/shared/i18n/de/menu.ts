import type { menu as english } from '../en/menu';

export const menu: typeof english = {
  groups: { onBoard: 'An Bord', guide: 'Seeführer', app: 'App' },
  entries: {
    MyPoints: { title: 'Meine Punkte', description: 'Deine Plätze und Notizen' },
    AnchorGuard: { title: 'Ankerwache', description: 'Weckt dich, wenn der Anker nicht hält' },
    Emergency: { title: 'Notfall', description: 'Nummern und deine Position zum Vorlesen' },
    Info: { title: 'Info', description: 'Vorschriften, Signale und Sicherheit' },
    Contacts: { title: 'Kontakte', description: 'Polizei, Rettung, Häfen und Behörden' },
    Settings: { title: 'Einstellungen', description: 'Einheiten, Sport, Offline-Karte, Sprache' },
    Privacy: { title: 'Datenschutz', description: 'Was auf diesem Gerät bleibt' },
    About: { title: 'Über die App', description: 'Version, Quellen und Lizenzen' },
  },
  settings: {
    onTheWater: 'Auf dem Wasser',
    speedUnit: 'Haupteinheit für das Tempo',
    speedWarning: 'Tempowarnung',
    speedWarningDescription: 'Hinweis und Vibration über dem Limit, solange die App offen ist',
    display: 'Anzeige',
    language: 'Sprache',
    theme: 'Darstellung',
    themes: { system: 'Automatisch', day: 'Tag', night: 'Nacht' },
    errors: {
      unreadable: 'Deine Einstellungen konnten nicht gelesen werden. Es gelten die Standardwerte.',
      writeFailed:
        'Die Änderung gilt jetzt, konnte aber nicht gespeichert werden. Gib Speicherplatz frei.',
    },
  },
  about: {
    version: 'Version {{version}} · Inhalt vom {{contentDate}}',
    sourcesTitle: 'Quellen und Lizenzen',
    sources: {
      shoreline: {
        title: 'Uferlinie und Grenzen',
        description:
          '{{attribution}}. Auf etwa {{accuracyM}} m genau. Daten des Bundesamts für Statistik (BFS), GEOSTAT, sind für die nichtkommerzielle Nutzung lizenziert.',
      },
      placeNames: { title: 'Ortsnamen', description: 'GeoNames, CC BY 4.0' },
      law: {
        title: 'Vorschriften und Zonen',
        description:
          'Schifffahrtsrecht von Bund und Kantonen, Stand Januar 2027, von einem KI-Modell zusammengefasst. Keine Rechtsberatung; örtliche Verfügungen sind unvollständig.',
      },
      ports: {
        title: 'Häfen und Kontakte',
        description:
          'Von einem KI-Modell aus öffentlichen Quellen verschiedener Jahre zusammengestellt. Positionen: swisstopo. Frag im Zweifel beim Betreiber nach.',
      },
      ships: {
        title: 'Schiffstationen und Fahrplan',
        description: 'opentransportdata.swiss und die Schiffsbetriebe',
      },
      gauges: { title: 'Wasserstand und Temperatur', description: 'Bundesamt für Umwelt BAFU' },
      artwork: {
        title: 'Schrift und Symbole',
        description: 'Inter, SIL Open Font License 1.1. Material Design Icons, Apache License 2.0.',
      },
    },
  },
  sport: {
    title: 'Sportprofil',
    description: 'Zeigt die Verbote für deinen Sport und warnt dich beim Hineinfahren.',
    offerTitle: 'Tempowarnung ausschalten?',
    offerMessage:
      'Die Tempolimiten gelten nur für Motorschiffe. Schalte die Warnung wieder ein, bevor du Motorboot fährst.',
    turnOff: 'Ausschalten',
    keepOn: 'Eingeschaltet lassen',
  },
};
