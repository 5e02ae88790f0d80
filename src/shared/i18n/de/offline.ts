import type { offline as english } from '../en/offline';

export const offline: typeof english = {
  title: 'Offline-Nutzung',
  megabytes: '{{size}} MB',
  pack: {
    title: 'Offline-Paket',
    purpose:
      'Kartenkacheln für Stellen ohne Empfang. Zonen, Warnungen und Seeführer funktionieren auch ohne das Paket offline.',
    notDownloaded: 'Nicht geladen',
    notDownloadedWithSize: 'Nicht geladen · {{size}}',
    checking: 'Grösse wird abgefragt …',
    installed: '{{size}} · Geladen am\n{{date}}, {{time}}',
    ready: 'Offline bereit',
    updateAvailable: 'Update verfügbar',
    download: 'Herunterladen ({{size}})',
    update: 'Aktualisieren ({{size}})',
    delete: 'Offline-Paket löschen',
    downloading: 'Wird geladen … {{percent}} %',
    unpacking: 'Wird entpackt … {{percent}} %',
    needsConnection: 'Verbinde dich zum Herunterladen mit dem Internet.',
    previousPackKept: 'Dein bisheriges Paket bleibt in Gebrauch.',
    deleteTitle: 'Offline-Paket löschen?',
    deleteMessage:
      'Ohne Empfang siehst du dann die eingebaute Karte. Deine Punkte und Einstellungen bleiben erhalten.',
  },
  errors: {
    network: 'Die Verbindung wurde unterbrochen. Prüfe den Empfang und versuche es nochmals.',
    server: 'Das Paket ist gerade nicht verfügbar. Versuche es später nochmals.',
    invalid:
      'Die Daten kamen beschädigt an. Melde dich in einem öffentlichen WLAN zuerst an und versuche es nochmals.',
    tooLarge: 'Das Paket ist zu gross für diese Version der App. Aktualisiere die App.',
    storage:
      'Das Paket liess sich nicht speichern. Gib Speicherplatz frei und versuche es nochmals.',
    deletion: 'Das Paket liess sich nicht löschen. Versuche es nochmals.',
  },
  content: {
    title: 'Zonen, Häfen und Fahrplan',
    published: 'Stand {{date}}',
    check: 'Nach Updates suchen',
    checking: 'Suche nach Updates …',
    upToDate: 'Aktuell',
    failed: 'Das Update ist fehlgeschlagen. Dieser Stand bleibt in Gebrauch.',
    tooLarge: 'Das Update ist zu gross für diese Version der App.',
    storage: 'Gib Speicherplatz für das Update frei.',
    waitsForConnection: 'Updates folgen, sobald du online bist',
    updatesWithApp: 'Updates kommen mit neuen Versionen der App',
  },
  builtIn: {
    title: 'Funktioniert ohne Empfang',
    description: 'Karte, Zonen, Warnungen und Seeführer sind in die App eingebaut.',
  },
  offer: {
    title: 'Karte offline speichern',
    message: '{{size}}, für Stellen ohne Empfang',
    done: 'Die Karte ist gespeichert',
    doneMessage: 'Du siehst sie jetzt auch ohne Empfang.',
    failed: 'Laden fehlgeschlagen',
  },
};
