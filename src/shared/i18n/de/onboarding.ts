import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  tagline: 'Deine Seekarte und dein Führer für Zürichsee, Linthkanal und Walensee',
  location: {
    title: 'Wofür Seelotse deinen Standort braucht',
    speed: {
      title: 'Im Limit bleiben',
      description: 'Du siehst dein Tempo und wirst in Uferzonen gewarnt.',
    },
    anchor: {
      title: 'Vor Anker schlafen',
      description: 'Ein Alarm weckt dich, wenn der Anker nicht hält.',
    },
    privacy: {
      title: 'Privat bleiben',
      description: 'Kein Konto, kein Tracking. Deine Daten bleiben auf dem Gerät.',
    },
    continue: 'Weiter',
    skip: 'Ohne Standort nutzen',
  },
  disclaimer: {
    title: 'Bevor du ablegst',
    summary: 'Seelotse unterstützt die Navigation und ersetzt keine amtlichen Karten.',
    skipper: {
      title: 'Du führst das Schiff',
      description: 'Halte Ausschau. Zeichen, Bojen und Behörden gehen vor.',
    },
    chart: {
      title: 'Die Karte hat Grenzen',
      description:
        'Sie zeigt keine Tiefen, die Uferlinie ist ungefähr, und nicht alle örtlichen Verbote sind erfasst.',
    },
    phone: {
      title: 'Ein Handy kann ausfallen',
      description:
        'GPS, Akku und Ton können versagen. Teste den Ankeralarm, bevor du dich darauf verlässt.',
    },
    accept: 'Verstanden',
  },
};
