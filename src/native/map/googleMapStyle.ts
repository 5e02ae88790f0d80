import type { MapStyleElement } from 'react-native-maps';
import type { Theme } from '../../shared/design/theme';

const HIDDEN = [{ visibility: 'off' }];

/** Returns a style in the chart's colours, without the symbols that compete with our markers. */
export function createGoogleMapStyle({ colors, chartColors }: Theme): MapStyleElement[] {
  const { land, water, cantonBorder, placeLabel, waterLabel, ferryLane } = chartColors;
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { elementType: 'labels.text.fill', stylers: [{ color: placeLabel }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { featureType: 'poi', stylers: HIDDEN },
    { featureType: 'transit.station', stylers: HIDDEN },
    { featureType: 'administrative.land_parcel', stylers: HIDDEN },
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{ color: cantonBorder }],
    },
    { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: colors.background }] },
    { featureType: 'transit.line', elementType: 'geometry', stylers: [{ color: cantonBorder }] },
    {
      featureType: 'transit.line',
      elementType: 'labels.text.fill',
      stylers: [{ color: ferryLane }],
    },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
    { featureType: 'water', elementType: 'labels.text.fill', stylers: [{ color: waterLabel }] },
    { featureType: 'water', elementType: 'labels.text.stroke', stylers: [{ color: water }] },
  ];
}
