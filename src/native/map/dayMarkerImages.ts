import anchor from '../../../assets/images/markers/day/anchor.png';
import anchorage from '../../../assets/images/markers/day/anchorage.png';
import anchorageSelected from '../../../assets/images/markers/day/anchorageSelected.png';
import hazard from '../../../assets/images/markers/day/hazard.png';
import hazardSelected from '../../../assets/images/markers/day/hazardSelected.png';
import headingCone from '../../../assets/images/markers/day/headingCone.png';
import other from '../../../assets/images/markers/day/other.png';
import otherSelected from '../../../assets/images/markers/day/otherSelected.png';
import port from '../../../assets/images/markers/day/port.png';
import portSelected from '../../../assets/images/markers/day/portSelected.png';
import restaurant from '../../../assets/images/markers/day/restaurant.png';
import restaurantSelected from '../../../assets/images/markers/day/restaurantSelected.png';
import shoal from '../../../assets/images/markers/day/shoal.png';
import shoalSelected from '../../../assets/images/markers/day/shoalSelected.png';
import spot from '../../../assets/images/markers/day/spot.png';
import spotSelected from '../../../assets/images/markers/day/spotSelected.png';
import staleVessel from '../../../assets/images/markers/day/staleVessel.png';
import station from '../../../assets/images/markers/day/station.png';
import stationSelected from '../../../assets/images/markers/day/stationSelected.png';
import swimSpot from '../../../assets/images/markers/day/swimSpot.png';
import swimSpotSelected from '../../../assets/images/markers/day/swimSpotSelected.png';
import vessel from '../../../assets/images/markers/day/vessel.png';

export const DAY_MARKER_IMAGES = {
  markers: { port, station, shoal, anchorage, swimSpot, hazard, restaurant, other, spot },
  selectedMarkers: {
    port: portSelected,
    station: stationSelected,
    shoal: shoalSelected,
    anchorage: anchorageSelected,
    swimSpot: swimSpotSelected,
    hazard: hazardSelected,
    restaurant: restaurantSelected,
    other: otherSelected,
    spot: spotSelected,
  },
  anchor,
  headingCone,
  staleVessel,
  vessel,
};
