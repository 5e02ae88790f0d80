import type { points as english } from '../en/points';

export const points: typeof english = {
  note: 'Notiz',
  coordinates: 'Koordinaten',
  categories: {
    anchorage: 'Ankerplatz',
    swimSpot: 'Badeplatz',
    hazard: 'Gefahr',
    restaurant: 'Restaurant',
    other: 'Anderes',
  },
  compassPoints: { n: 'N', ne: 'NO', e: 'O', se: 'SO', s: 'S', sw: 'SW', w: 'W', nw: 'NW' },
  detail: {
    distance: 'Distanz',
    bearing: 'Peilung (rechtweisend)',
    noFix: 'Distanz und Peilung erscheinen, sobald deine Position bekannt ist.',
  },
  editor: {
    newTitle: 'Neuer Punkt',
    editTitle: 'Punkt bearbeiten',
    name: 'Name',
    namePlaceholder: 'Wie nennst du diesen Ort?',
    notePlaceholder: 'Tiefe, Ankergrund, Windschutz …',
    category: 'Kategorie',
    characterCount: '{{length}} von {{maxLength}} Zeichen',
    pin: 'Position des Punkts',
    moveHint: 'Markierung ziehen oder Karte antippen',
    useMyPosition: 'Markierung auf meine Position setzen',
    missing: 'Diesen Punkt gibt es nicht mehr',
    errors: {
      nameBlank: 'Gib einen Namen ein.',
      nameTooLong: 'Kürze den Namen auf {{max}} Zeichen.',
      noteTooLong: 'Kürze die Notiz auf {{max}} Zeichen.',
      outsideCoverage:
        'Diese Position liegt ausserhalb der Karte. Setze die Markierung näher an Zürichsee, Linthkanal oder Walensee.',
    },
    failures: {
      save: 'Der Punkt konnte nicht gespeichert werden. Dein Text ist noch da: Gib Speicherplatz frei und speichere nochmals.',
      delete: 'Der Punkt konnte nicht gelöscht werden. Versuche es nochmals.',
    },
    deleteTitle: 'Diesen Punkt löschen?',
    deleteMessage: '«{{name}}» wird samt Notiz endgültig gelöscht.',
    deleteConfirm: 'Punkt löschen',
    discardTitle: 'Änderungen verwerfen?',
    discardMessage: 'Du hast sie noch nicht gespeichert.',
    discard: 'Verwerfen',
    keepEditing: 'Weiter bearbeiten',
  },
  list: {
    empty: 'Noch keine Punkte – drücke lange auf die Karte, um einen zu setzen.',
    emptyHint: 'Oder importiere Wegpunkte von Plotter oder Handy mit «GPX».',
    openMap: 'Karte öffnen',
    search: 'Punkte suchen',
    pointCount_one: '{{count}} Punkt',
    pointCount_other: '{{count}} Punkte',
    nearestFirst: 'nächste zuerst',
    newestFirst: 'neuste zuerst',
    sortByDistance: 'Neu sortieren',
    noMatchTitle: 'Kein passender Punkt',
    noMatchMessage: 'Versuche ein anderes Wort aus dem Namen oder der Notiz.',
    selectPoint: 'Wähle einen Punkt, um ihn hier zu sehen',
    savePosition: 'Meine Position speichern',
    loadFailed: 'Deine Punkte konnten nicht geladen werden. Es wurde nichts gelöscht.',
    unreadable_one:
      '{{count}} gespeicherter Punkt ist nicht lesbar. Er bleibt unverändert auf diesem Gerät.',
    unreadable_other:
      '{{count}} gespeicherte Punkte sind nicht lesbar. Sie bleiben unverändert auf diesem Gerät.',
  },
  transfer: {
    button: 'GPX',
    title: 'Punkte exportieren oder importieren',
    description: 'Für ein neues Handy oder einen Plotter',
    explanation:
      'Eine GPX-Datei bringt deine Punkte auf ein neues Handy oder einen Plotter und Wegpunkte hierher. Ein Import verändert keinen deiner Punkte.',
    export: 'Alle Punkte exportieren',
    import: 'GPX-Datei importieren',
    exporting: 'Export läuft …',
    importing: 'Import läuft … {{percent}} %',
    added_one: '{{count}} Punkt importiert',
    added_other: '{{count}} Punkte importiert',
    noneAdded: 'Keine Punkte importiert',
    unsaved_one:
      '{{count}} Punkt konnte nicht gespeichert werden. Gib Speicherplatz frei und importiere die Datei nochmals.',
    unsaved_other:
      '{{count}} Punkte konnten nicht gespeichert werden. Gib Speicherplatz frei und importiere die Datei nochmals.',
    unnamed: 'Wegpunkt {{waypointNumber}}',
    more: 'und {{count}} weitere',
    remarks: {
      duplicate: 'Ausgelassen: schon vorhanden',
      conflict: 'Ausgelassen: Deine abweichende Version bleibt',
      outsideCoverage: 'Ausgelassen: ausserhalb der Karte',
      invalidPosition: 'Ausgelassen: keine gültige Position',
      damaged: 'Ausgelassen: fehlerhaftes XML',
      nameShortened: 'Name auf {{maxNameLength}} Zeichen gekürzt',
      noteShortened: 'Notiz auf {{maxNoteLength}} Zeichen gekürzt',
      nameMissing: 'Ohne Namen: nach der Position benannt',
    },
    routesTitle: 'Ausgelassen: Routen und Tracks',
    routesDetail: 'Nur einzelne Wegpunkte werden zu Punkten.',
    refusedTitle: 'Nichts wurde importiert',
    refusals: {
      tooLarge:
        'Die Datei ist grösser als {{maxSizeMb}} MB. Exportiere sie nochmals ohne Tracks oder in mehreren Teilen.',
      tooManyWaypoints:
        'Die Datei hat mehr als {{maxCount}} Wegpunkte. Exportiere sie nochmals in mehreren Teilen.',
      notUtf8:
        'Die Datei ist kein Text in der Codierung UTF-8. Wähle eine GPX-Datei oder speichere diese nochmals als UTF-8.',
      notGpx: 'Das ist keine GPX-Datei. Exportiere deine Wegpunkte als GPX und wähle diese Datei.',
      damaged: 'Die Datei ist beschädigt oder unvollständig. Exportiere oder kopiere sie nochmals.',
      noWaypoints:
        'Die Datei enthält keine Wegpunkte. Routen und Tracks lassen sich nicht importieren.',
      unreadable:
        'Die Datei liess sich nicht öffnen. Liegt sie in einer Cloud, lade sie zuerst herunter.',
      pointsNotLoaded:
        'Deine gespeicherten Punkte konnten nicht geladen werden. Lade sie zuerst und importiere dann nochmals.',
    },
    splitTitle: 'Der Export hat {{fileCount}} Dateien',
    splitMessage:
      'Deine Punkte passen nicht in eine Datei. Bewahre alle auf und importiere sie einzeln.',
    exportFailedTitle: 'Der Export ist fehlgeschlagen',
    exportFailedMessage:
      'Deine Punkte sind unverändert. Gib Speicherplatz frei und versuche es nochmals.',
  },
  fixProblems: {
    enableLocation: 'Standort einschalten',
    locationOff: {
      title: 'Der Standort ist aus',
      message:
        'Schalte ihn ein, um deine Position zu speichern. Du kannst einen Punkt auch von Hand auf der Karte setzen.',
    },
    noFix: {
      title: 'Noch keine Position',
      message:
        'Warte kurz unter freiem Himmel und versuche es nochmals, oder setze den Punkt von Hand auf der Karte.',
    },
    outsideCoverage: {
      title: 'Du bist ausserhalb der Karte',
      message: 'Punkte lassen sich nur rund um Zürichsee, Linthkanal und Walensee speichern.',
    },
  },
};
