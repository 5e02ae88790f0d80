import type { IconName } from '../../../shared/components/Icon';
import type { Tone } from '../../../shared/design/colors';
import type { ArticleSection } from '../../content/core';

interface ArticleSymbol {
  icon: IconName;
  tone: Tone;
}

export const SECTION_SYMBOLS: Record<ArticleSection, ArticleSymbol> = {
  regulations: { icon: 'scale-balance', tone: 'primary' },
  rulesOfWay: { icon: 'directions-fork', tone: 'ship' },
  signals: { icon: 'flag-variant-outline', tone: 'warning' },
  safety: { icon: 'shield-check-outline', tone: 'safe' },
  emergency: { icon: 'lifebuoy', tone: 'danger' },
};

const ICONS_BY_ARTICLE_ID = new Map<string, IconName>([
  ['shore-zones', 'speedometer-slow'],
  ['closed-areas', 'cancel'],
  ['anchoring', 'anchor'],
  ['towed-sports', 'ski-water'],
  ['windsurfing', 'weather-windy'],
  ['kitesurfing', 'kitesurfing'],
  ['linth-canal', 'waves-arrow-left'],
  ['hurden-channel', 'bridge'],
  ['boat-cleaning', 'spray-bottle'],
  ['licence', 'card-account-details-outline'],
  ['fines', 'cash'],
  ['priority', 'format-list-numbered'],
  ['distances', 'arrow-expand-horizontal'],
  ['signs', 'sign-direction'],
  ['buoys', 'traffic-cone'],
  ['lights', 'lightbulb-on-outline'],
  ['sound-signals', 'bullhorn-outline'],
  ['storm-warning', 'alarm-light-outline'],
  ['equipment', 'lifebuoy'],
  ['shoals', 'alert-outline'],
  ['poor-visibility', 'weather-fog'],
  ['swimming', 'swim'],
  ['accident', 'medical-bag'],
  ['distress-signals', 'human-handsup'],
]);

/** An article without an icon of its own, such as one from a content update, gets its section's. */
export function getArticleSymbol(articleId: string, section: ArticleSection): ArticleSymbol {
  const { icon, tone } = SECTION_SYMBOLS[section];
  return { icon: ICONS_BY_ARTICLE_ID.get(articleId) ?? icon, tone };
}
