import type { LocalNotification } from '../../../../shared/services/anchorServices';
import type { EffectDependencies } from './effectTypes';

/** Wraps the scheduler so that its channels and buttons exist, in the current language, when used. */
export function createNotifier({ services: { notifications }, i18n }: EffectDependencies) {
  let configuredLanguage: string | null = null;

  async function configure() {
    const { language } = i18n;
    if (language === configuredLanguage) return;
    await notifications.configure({
      alarmChannel: i18n.t('anchor.notifications.alarmChannel'),
      warningChannel: i18n.t('anchor.notifications.warningChannel'),
      silence: i18n.t('anchor.silence'),
      disarm: i18n.t('anchor.disarm'),
    });
    configuredLanguage = language;
  }

  return {
    ...notifications,
    configure,
    /** Never rejects: the effect `notificationAccess` reports a failed or declined prompt. */
    async requestAccess() {
      await Promise.allSettled([configure().then(notifications.requestAccess)]);
    },
    async schedule(notification: LocalNotification) {
      await configure();
      await notifications.schedule(notification);
    },
  };
}
