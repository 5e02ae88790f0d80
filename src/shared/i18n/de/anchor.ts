import type { anchor as english } from '../en/anchor';

export const anchor: typeof english = {
  title: 'Ankerwache',
  arm: 'Wache starten',
  disarm: 'Wache beenden',
  silence: 'Stummschalten',
  waitingForGps: 'Warte auf GPS …',
  moveAnchor: 'Anker versetzen',
  testAlarm: 'Alarm testen',
  radius: 'Radius',
  decrease: '{{label}} verringern',
  increase: '{{label}} erhöhen',
  statuses: {
    off: 'Aus',
    watching: 'Aktiv',
    limited: 'Gestört',
    noGps: 'Kein GPS',
    silenced: 'Stumm',
    alarming: 'Alarm',
  },
  chip: 'Anker: {{status}} · {{distance}} m',
  stats: {
    distance: 'Distanz',
    lastDistance: 'Letzte Distanz',
    accuracy: 'Genauigkeit',
    fixAge: 'Letzte Position',
  },
  plot: {
    north: 'N',
    preview: 'Kreis von {{radius}} m um das Boot',
    description: 'Das Boot liegt {{distance}} m {{direction}} des Ankers. Radius {{radius}} m.',
  },
  hints: {
    intro:
      'Starte die Wache dort, wo der Anker fällt, und lass das Handy bei gutem Empfang liegen.',
    waiting:
      'Zum Starten braucht es eine aktuelle Position, die auf 50 m genau ist. Geh mit dem Handy unter freien Himmel.',
    smallRadius:
      'Das GPS ist hier nur auf ±{{accuracy}} m genau, Fehlalarme sind wahrscheinlich. Wähle einen grösseren Radius und lass das Handy bei gutem Empfang liegen.',
    locationOff: 'Die Wache braucht deine Position, aber der Standort ist aus.',
  },
  noGps: {
    title: 'Ankerwache ohne Position',
    message:
      'Ohne GPS ertönt der Alarm in {{seconds}} s. Leg das Handy an einen Ort mit gutem Empfang.',
  },
  moveOffer: {
    title: 'Liegt der Anker wirklich hier?',
    message: 'Ein Kreis um das Boot löst beim Schwojen Fehlalarme aus.',
    decline: 'Ja, passt',
  },
  move: {
    hint: 'Zieh den Anker dorthin, wo er liegt, oder stelle Distanz und Peilung vom Boot aus ein.',
    distance: 'Distanz vom Boot',
    bearing: 'Peilung',
    radiusGrows: 'Der Radius wächst auf {{radius}} m, damit das Boot im Kreis bleibt.',
    stillWatching: 'Die Wache läuft währenddessen weiter.',
    save: 'Anker hier setzen',
  },
  disarmQuestion: {
    title: 'Ankerwache beenden?',
    message: 'Wenn der Anker nicht hält, ertönt kein Alarm mehr.',
    keep: 'Weiter wachen',
  },
  refusals: {
    locationOff: {
      title: 'Standort ist aus',
      message: 'Ohne deine Position lässt sich die Wache nicht starten.',
      action: 'Standort einschalten',
    },
    noBackgroundAccess: {
      title: 'Standort immer erlauben',
      message:
        'Die Wache läuft nicht. Damit sie auch bei gesperrtem Handy wacht, stelle den Standort auf «Immer» oder «Immer zulassen». Deine Position verlässt dieses Gerät nie.',
      action: 'Standort erlauben',
    },
    noFix: {
      title: 'Keine aktuelle Position',
      message: 'Die Wache läuft nicht. Geh mit dem Handy unter freien Himmel.',
      action: 'Nochmals versuchen',
    },
    trackingFailed: {
      title: 'Die Wache läuft nicht',
      message:
        'Das Handy hat die Ortung im Hintergrund verweigert. Lass Seelotse geöffnet und versuche es nochmals.',
      action: 'Nochmals versuchen',
    },
  },
  problems: {
    tracking: {
      title: 'Keine Wache im Hintergrund',
      message: 'Lass Seelotse offen und den Bildschirm an, oder erlaube den Standort immer.',
    },
    notificationAccess: {
      title: 'Mitteilungen sind aus',
      message: 'Ohne sie warnt dich nichts, wenn das Handy Seelotse beendet.',
    },
    scheduling: {
      title: 'Mitteilungen schlagen fehl',
      message: 'Nichts warnt dich, wenn das Handy Seelotse beendet. Lass die App geöffnet.',
    },
    storage: {
      title: 'Die Wache ist nicht gespeichert',
      message:
        'Nach einem Neustart von Seelotse läuft sie nicht richtig weiter. Gib Speicher frei.',
    },
    sound: {
      title: 'Der Alarmton spielt nicht richtig',
      message: 'Seelotse versucht es weiter. Beende Anrufe und andere Audio-Apps.',
    },
    vibration: {
      title: 'Die Vibration funktioniert nicht',
      message: 'Ton und Mitteilung hängen nicht davon ab.',
    },
    battery: {
      title: 'Keine Warnung bei schwachem Akku',
      message: 'Lass das Handy am Ladegerät.',
    },
    cleanup: {
      title: 'Die Wache ist nicht ganz beendet',
      message:
        'GPS oder eine Mitteilung laufen vielleicht weiter, oder die Wache kehrt nach einem Neustart zurück.',
    },
    unreadable: {
      title: 'Die gespeicherte Wache ist nicht lesbar',
      message: 'Dein Anker wird nicht überwacht. Starte die Wache neu oder beende sie.',
    },
  },
  interruption: {
    title: 'Wache rund {{duration}} unterbrochen',
    message: 'Seelotse hat das Boot in dieser Zeit nicht verfolgt. Prüfe deine Position.',
    acknowledge: 'Verstanden',
  },
  battery: {
    title: 'Akku bei {{percent}} % oder weniger',
    message: 'Schliesse ein Ladegerät an. Mit leerem Akku endet die Ankerwache.',
  },
  alarmTitles: { drag: 'Anker hält nicht', gpsLost: 'GPS verloren', test: 'Probealarm' },
  alert: {
    outside: 'Das Boot liegt {{distance}} m {{direction}} des Ankers.',
    backInside: 'Das Boot hat den Kreis verlassen und ist wieder drin.',
    noPosition: 'Seit {{duration}} keine brauchbare Position. Prüfe, wo das Boot liegt.',
    gpsBack: 'Das GPS ist zurück. Prüfe, wo das Boot liegt.',
    test: 'Ton, Vibration und eine Mitteilung',
    testQuestion: 'Würde dich das wecken?',
    testAdvice:
      'Leg das Handy dorthin, wo es heute Nacht liegt, sperre es und hör von der Koje aus zu.',
    stopTest: 'Test beenden',
    countdown: 'Ertönt wieder in {{seconds}} s',
    hide: 'Zurück zur App',
  },
  readiness: {
    title: 'Vor dem Schlafen',
    summaryFailed: 'Noch zu erledigen: {{names}}',
    summary: 'Prüfe, ob dich der Alarm erreicht',
    statuses: { passed: 'In Ordnung', failed: 'Zu erledigen', unknown: 'Selbst prüfen' },
    unavailable:
      'Die Einstellungen des Handys liessen sich nicht lesen oder öffnen. Prüfe sie selbst.',
    limit:
      'Beendet das Handy Seelotse, ist eine Mitteilung der einzige Alarm. Ein iPhone im Stummmodus spielt ihren Ton nicht.',
    checks: {
      notifications: { name: 'Mitteilungen', fix: 'Erlaube Mitteilungen, mit Ton.' },
      preciseLocation: { name: 'Genauer Standort', fix: 'Erlaube den genauen Standort.' },
      doNotDisturb: {
        name: 'Nicht stören',
        fix: 'Lass Seelotse bei «Nicht stören» und im Schlafmodus zu.',
      },
      muteSwitch: {
        name: 'Stummschalter',
        fix: 'Schalte den Stummmodus aus und den Klingelton laut.',
      },
      headphones: {
        name: 'Kopfhörer',
        fix: 'Trenne Kopfhörer und Lautsprecher, sonst ertönt der Alarm dort.',
      },
      exactAlarms: {
        name: 'Genaue Wecker',
        fix: 'Erlaube «Wecker und Erinnerungen», sonst kann «GPS verloren» zu spät kommen.',
      },
      batteryOptimization: {
        name: 'Akku-Optimierung',
        fix: 'Schalte sie für Seelotse aus, sonst kann das Handy die Wache stoppen.',
      },
      charger: { name: 'Ladegerät', fix: 'Steck das Handy ein. GPS leert den Akku.' },
    },
  },
  notifications: {
    alarmChannel: 'Ankeralarm',
    warningChannel: 'Warnungen der Ankerwache',
    tracking: { title: 'Ankerwache läuft', body: 'Tippe, um Seelotse zu öffnen.' },
    alarmBodies: {
      drag: 'Das Boot hat den Kreis von {{radius}} m verlassen. Es liegt {{distance}} m vom Anker.',
      gpsLost: 'Die Ankerwache hatte eine Minute lang keine Position. Prüfe, wo das Boot liegt.',
      test: 'So erreicht dich ein Ankeralarm.',
    },
    watchdogBody: 'Die Ankerwache hat keine Position oder wurde gestoppt. Öffne jetzt Seelotse.',
    pauseEnd: { title: 'Ankeralarm', body: 'Die Pause ist vorbei. Prüfe, wo das Boot liegt.' },
  },
};
