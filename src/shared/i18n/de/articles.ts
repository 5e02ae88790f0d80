import type { articles as english } from '../en/articles';

export const articles: typeof english = {
  title: 'Info',
  search: 'Regeln und Signale suchen',
  sections: {
    regulations: 'Vorschriften',
    rulesOfWay: 'Vortritt',
    signals: 'Signale',
    safety: 'Sicherheit',
    emergency: 'Notfall',
  },
  showPosition: 'Meine Position zum Vorlesen',
  empty: {
    title: 'Kein Artikel gefunden',
    message: 'Versuch ein anderes Wort oder such in allen Bereichen.',
    action: 'Alle Artikel zeigen',
  },
  removed: {
    title: 'Diesen Artikel gibt es nicht mehr',
    message: 'Eine Aktualisierung hat ihn entfernt. Geh zurück zu den aktuellen Artikeln.',
  },
  sources_one: 'Quelle',
  sources_other: 'Quellen',
  compiledOn: 'Von einem KI-Modell zusammengestellt, Stand {{date}}.',
  drawingsNote: 'Die Zeichnungen sind vereinfacht und nicht mit dem amtlichen Anhang abgeglichen.',
  disclaimer:
    'Diese Zusammenfassung ist keine Rechtsauskunft. Es gelten das Gesetz und die Zeichen vor Ort.',
};
