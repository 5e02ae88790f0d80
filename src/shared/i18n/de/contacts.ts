import type { contacts as english } from '../en/contacts';

export const contacts: typeof english = {
  title: 'Kontakte',
  openEmergency: 'Notruf und meine Position',
  groups: {
    police: { title: 'Polizei und Seepolizei', chip: 'Polizei' },
    rescue: { title: 'Rettung', chip: 'Rettung' },
    harbourMaster: { title: 'Hafenmeister und Betreiber', chip: 'Häfen' },
    authority: { title: 'Behörden', chip: 'Behörden' },
    shipOperator: { title: 'Kursschiffe', chip: 'Schiffe' },
  },
  call: '{{name}} anrufen',
  openWebsite: 'Website öffnen',
  openWebsiteOf: 'Website von {{name}} öffnen',
  noPhone: 'Telefonnummer nicht bekannt',
  sourceYear: 'Stand der Angaben: {{year}}',
  empty: { title: 'Keine Kontakte', message: 'Der Rettungsring oben führt zu den Notrufnummern.' },
  failure: {
    phone: {
      title: 'Dieses Gerät kann nicht anrufen',
      message: 'Wähle diese Nummer auf einem Telefon:',
    },
    web: { title: 'Die Seite liess sich nicht öffnen', message: 'Öffne diese Adresse im Browser:' },
  },
  emergency: {
    title: 'Notfall',
    services: {
      lakeRescue: 'Seerettung und Feuerwehr',
      police: 'Polizei',
      ambulance: 'Sanität',
      airRescue: 'Rega',
      general: 'Notruf',
      poisoning: 'Vergiftung',
    },
    topicsTitle: 'Das sagst du',
    topics: {
      where: {
        title: 'Wo du bist',
        description: 'Schalte auf Lautsprecher, komm hierher zurück und lies deine Position vor.',
      },
      what: {
        title: 'Was passiert ist',
        description: 'Ist jemand verletzt, vermisst oder im Wasser?',
      },
      who: {
        title: 'Wer du bist',
        description: 'Dein Name, wie viele ihr seid und wie dein Boot aussieht.',
      },
    },
  },
  position: {
    title: 'Deine Position',
    staleTitle: 'Deine letzte bekannte Position',
    wgs84: 'Breite und Länge (WGS84)',
    lv95: 'Landeskoordinaten (LV95)',
    atLandmark: 'Bei {{name}}',
    fromLandmark: '{{distance}} {{direction}} von {{name}}',
    outside: 'Du bist abseits der erfassten Seen. Lies die Koordinaten vor. Im Ausland wähle 112.',
    stale: 'Kein GPS-Signal. Diese Position ist bis zu {{minutes}} Min. alt: Sag das beim Anruf.',
    noFix: {
      title: 'Position wird gesucht …',
      message: 'Warte nicht darauf. Ruf an und beschreibe das Ufer, das du siehst.',
    },
    noAccess: {
      title: 'Standort ist aus',
      message: 'Du kannst trotzdem anrufen. Beschreibe das Ufer, das du siehst.',
      action: 'Standort einschalten',
    },
  },
};
