import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  summary: {
    title: 'Deine Daten bleiben an Bord',
    message:
      'Seelotse hat kein Konto, sammelt keine Personendaten und sendet keine Absturzberichte.',
  },
  hosts: {
    title: 'Wen die App kontaktiert',
    content: {
      title: 'Den Inhaltsserver von Seelotse',
      description: 'Für neue Zonen, Häfen und Fahrpläne und für das Offline-Paket.',
    },
    gauges: {
      title: 'Das Bundesamt für Umwelt (BAFU)',
      description: 'Für Pegel und Wassertemperaturen.',
    },
    google: {
      title: 'Google, solange dessen Karte angezeigt wird',
      description:
        'Google sieht, welches Gebiet du anschaust, und es gelten dessen Datenschutzregeln. Die eingebaute Karte kommt ohne Google aus.',
    },
    nothingElse:
      'Sonst niemanden. Keine unserer Anfragen enthält deine Position oder eine Kennung. Die drei sehen deine IP-Adresse, wie jeder Server.',
  },
  builtInChart: { title: 'Eingebaute Karte verwenden', description: 'Kein Kontakt zu Google' },
  local: {
    title: 'Was auf diesem Gerät bleibt',
    position: {
      title: 'Deine Position',
      description:
        'Für Karte, Warnungen und Ankerwache. Im Hintergrund wird sie nur während einer Wache gelesen.',
    },
    records: {
      title: 'Punkte, Einstellungen und Ankerwache',
      description:
        'Kein Backup enthält sie. Auf ein neues Handy kommen deine Punkte nur mit einem Export.',
    },
  },
  yourData: 'Deine Daten',
  deleteAll: {
    title: 'Alle meine Daten löschen',
    description: 'Punkte, Einstellungen und Ankerwache',
    deleting: 'Wird gelöscht …',
    confirmTitle: 'Alle deine Daten löschen?',
    confirmMessage:
      'Deine Punkte, deine Einstellungen und die Ankerwache werden von diesem Gerät entfernt. Das lässt sich nicht rückgängig machen.',
    watchWarning: 'Eine Ankerwache läuft. Sie wird beendet, und kein Alarm weckt dich mehr.',
    exportHint_one: 'Du hast {{count}} Punkt. Exportiere ihn zuerst, wenn du ihn behalten willst.',
    exportHint_other:
      'Du hast {{count}} Punkte. Exportiere sie zuerst, wenn du sie behalten willst.',
    confirm: 'Alles löschen',
    failedTitle: 'Nicht alles wurde gelöscht',
    failedMessage:
      'Ein Teil deiner Daten ist noch auf diesem Gerät. Versuche es nochmals oder deinstalliere die App, um ihn zu entfernen.',
  },
};
