import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../shared/components/IconTile';
import { selectText } from '../../../shared/i18n/language';
import { useLanguage } from '../../../shared/i18n/useLanguage';
import { useSetting } from '../../settings';
import { useAnnouncements } from '../hooks/useAnnouncements';
import { useZoneName } from '../hooks/useZoneName';
import { useZonesStore } from '../hooks/useZonesStore';
import { SpeedLimitSign } from './SpeedLimitSign';
import { ZoneBanner, type ZoneBannerProps } from './ZoneBanner';
import { EXCLUSION_ICON, SPORT_ICONS } from './zoneIcons';

function useExclusionBanner(): ZoneBannerProps | null {
  const { t } = useTranslation();
  const getZoneName = useZoneName();
  const zone = useZonesStore((state) => state.exclusionZone);
  if (!zone) return null;
  return {
    tone: 'danger',
    symbol: <IconTile icon={EXCLUSION_ICON} tone="danger" />,
    title: t('zones.banner.exclusionTitle'),
    message: zone.isApproximate
      ? t('zones.banner.approximateMessage', { name: getZoneName(zone) })
      : getZoneName(zone),
  };
}

function useSpeedBanner(): ZoneBannerProps | null {
  const { t } = useTranslation();
  const getZoneName = useZoneName();
  const zone = useZonesStore((state) => (state.isSpeedWarningOn ? state.speedZone : null));
  const limitKmh = useZonesStore((state) => state.speedLimitKmh);
  if (!zone || limitKmh === null) return null;
  return {
    tone: 'danger',
    symbol: <SpeedLimitSign limitKmh={limitKmh} />,
    title: t('zones.banner.speedTitle'),
    message: t('zones.banner.speedMessage', { name: getZoneName(zone), limitKmh }),
  };
}

function useSportBanner(): ZoneBannerProps | null {
  const { t } = useTranslation();
  const getZoneName = useZoneName();
  const zone = useZonesStore((state) => state.sportBanZone);
  const sport = useSetting('sport');
  if (!zone || sport === 'none') return null;
  return {
    tone: 'sport',
    symbol: <IconTile icon={SPORT_ICONS[sport]} tone="sport" />,
    title: t(`zones.banner.sportTitle.${sport}`),
    message: getZoneName(zone),
  };
}

function useNoticeBanner(): ZoneBannerProps | null {
  const language = useLanguage();
  const getZoneName = useZoneName();
  const zone = useZonesStore((state) => (state.isNoticeDismissed ? null : state.noticeZone));
  const dismissNotice = useZonesStore((state) => state.dismissNotice);
  if (zone?.entryNotice === undefined) return null;
  return {
    tone: 'primary',
    symbol: <IconTile icon="information-outline" />,
    title: getZoneName(zone),
    message: selectText(language, zone.entryNotice, zone.entryNoticeEn),
    onDismiss: dismissNotice,
  };
}

/** The active warnings, most urgent first. The parent provides the gap between them. */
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
      {banners.map((banner) => (
        <ZoneBanner key={banner.title} {...banner} />
      ))}
    </>
  );
}
