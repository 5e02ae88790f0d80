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
    discardMessage: 'Sie sind noch nicht gespeichert.',
    discard: 'Verwerfen',
    keepEditing: 'Weiter bearbeiten',
  },
  list: {
    empty: 'Noch keine Punkte – drücke lange auf die Karte, um einen zu setzen.',
    search: 'Namen und Notizen suchen',
    pointCount_one: '{{count}} Punkt',
    pointCount_other: '{{count}} Punkte',
    nearestFirst: 'nächste zuerst',
    newestFirst: 'neuste zuerst',
    sortByDistance: 'Ab hier',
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
