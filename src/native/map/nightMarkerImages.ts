import anchor from '../../../assets/images/markers/night/anchor.png';
import anchorage from '../../../assets/images/markers/night/anchorage.png';
import anchorageSelected from '../../../assets/images/markers/night/anchorageSelected.png';
import hazard from '../../../assets/images/markers/night/hazard.png';
import hazardSelected from '../../../assets/images/markers/night/hazardSelected.png';
import headingCone from '../../../assets/images/markers/night/headingCone.png';
import other from '../../../assets/images/markers/night/other.png';
import otherSelected from '../../../assets/images/markers/night/otherSelected.png';
import port from '../../../assets/images/markers/night/port.png';
import portSelected from '../../../assets/images/markers/night/portSelected.png';
import restaurant from '../../../assets/images/markers/night/restaurant.png';
import restaurantSelected from '../../../assets/images/markers/night/restaurantSelected.png';
import shoal from '../../../assets/images/markers/night/shoal.png';
import shoalSelected from '../../../assets/images/markers/night/shoalSelected.png';
import spot from '../../../assets/images/markers/night/spot.png';
import spotSelected from '../../../assets/images/markers/night/spotSelected.png';
import staleVessel from '../../../assets/images/markers/night/staleVessel.png';
import station from '../../../assets/images/markers/night/station.png';
import stationSelected from '../../../assets/images/markers/night/stationSelected.png';
import swimSpot from '../../../assets/images/markers/night/swimSpot.png';
import swimSpotSelected from '../../../assets/images/markers/night/swimSpotSelected.png';
import vessel from '../../../assets/images/markers/night/vessel.png';

export const NIGHT_MARKER_IMAGES = {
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
