import { useTranslation } from 'react-i18next';
import { selectText } from '../../../shared/i18n/language';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import { useSetting } from '../../settings';
import { useAnnouncements } from '../hooks/useAnnouncements';
import { useZoneName } from '../hooks/useZoneName';
import { useZonesStore } from '../hooks/useZonesStore';
import { ZoneBanner, type BannerContent } from './ZoneBanner';
import { EXCLUSION_ICON, SPORT_ICONS } from './zoneIcons';

function useExclusionBanner(): BannerContent | null {
  const { t } = useTranslation();
  const getZoneName = useZoneName();
  const zone = useZonesStore((state) => state.exclusionZone);
  if (!zone) return null;
  return {
    tone: 'danger',
    symbol: EXCLUSION_ICON,
    title: t('zones.banner.exclusionTitle'),
    message: zone.isApproximate
      ? t('zones.banner.approximateMessage', { name: getZoneName(zone) })
      : getZoneName(zone),
  };
}

function useSpeedBanner(): BannerContent | null {
  const { t } = useTranslation();
  const getZoneName = useZoneName();
  const zone = useZonesStore((state) => (state.isSpeedWarningOn ? state.speedZone : null));
  const limitKmh = useZonesStore((state) => state.speedLimitKmh);
  if (!zone || limitKmh === null) return null;
  return {
    tone: 'danger',
    symbol: limitKmh,
    title: t('zones.banner.speedTitle'),
    message: t('zones.banner.speedMessage', { name: getZoneName(zone), limitKmh }),
  };
}

function useSportBanner(): BannerContent | null {
  const { t } = useTranslation();
  const getZoneName = useZoneName();
  const zone = useZonesStore((state) => state.sportBanZone);
  const sport = useSetting('sport');
  if (!zone || sport === 'none') return null;
  return {
    tone: 'sport',
    symbol: SPORT_ICONS[sport],
    title: t(`zones.banner.sportTitle.${sport}`),
    message: getZoneName(zone),
  };
}

function useNoticeBanner(): BannerContent | null {
  const language = useLanguage();
  const getZoneName = useZoneName();
  const zone = useZonesStore((state) => (state.isNoticeDismissed ? null : state.noticeZone));
  const dismissNotice = useZonesStore((state) => state.dismissNotice);
  if (zone?.entryNotice === undefined) return null;
  return {
    tone: 'primary',
    symbol: 'information-outline',
    title: getZoneName(zone),
    message: selectText(language, zone.entryNotice, zone.entryNoticeEn),
    onDismiss: dismissNotice,
  };
}

/**
 * The active warnings, most urgent first. Later ones shrink to their title, so that the boat stays
 * in view; a notice keeps its text and can be dismissed instead. The parent provides the gap.
 */
export function ZoneBanners() {
  const banners = [
    useExclusionBanner(),
    useSpeedBanner(),
    useSportBanner(),
    useNoticeBanner(),
  ].filter((banner) => banner !== null);
  useAnnouncements(banners.map(({ title, message }) => `${title}. ${message}`));
  return (
    <>
      {banners.map((banner, index) => (
        <ZoneBanner key={banner.title} {...banner} isCompact={index > 0 && !banner.onDismiss} />
      ))}
    </>
  );
}
