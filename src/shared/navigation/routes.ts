import type { NavigatorScreenParams } from '@react-navigation/native';
import type { LatLon } from '../geo/coordinates';

/** The feature that the map centres on and opens. */
export interface MapFocus {
  kind: 'port' | 'station' | 'point';
  id: string;
}

export type TabParams = {
  Map: { focus: MapFocus } | undefined;
  Ports: undefined;
  Ships: undefined;
  Lake: undefined;
  More: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Search: undefined;
  AnchorGuard: undefined;
  PointEditor: { pointId: string } | { position: LatLon };
  MyPoints: undefined;
  PortDetail: { portId: string };
  StationDetail: { stationId: string };
  Info: undefined;
  Article: { articleId: string };
  Emergency: undefined;
  Contacts: undefined;
  Settings: undefined;
  Privacy: undefined;
  About: undefined;
};
