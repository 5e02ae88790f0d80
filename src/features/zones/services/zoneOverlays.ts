import type { ChartColors } from '../../../shared/design/chartColors';
import type { MapPolygon, MapPolyline } from '../../../shared/map/mapTypes';
import type { Zone } from '../../content/core';
import type { Settings } from '../../settings/core';
import { isZoneActive } from './chartLookup';
import { createHatch } from './hatch';
import { getClosedRings } from './polygonIndex';
import { isSportBanned } from './zoneStatus';

const LINE_WIDTHS = { speedEdge: 1, sportEdge: 1.25, exclusionEdge: 2, hatch: 1 };

export interface ZoneOverlays {
  polygons: MapPolygon[];
  polylines: MapPolyline[];
}

interface OverlayOptions extends Pick<Settings, 'hiddenLayers' | 'sport'> {
  date: string;
  colors: ChartColors;
}

/** A zone can be filled twice, in orange and in purple, so the id names the layer. */
function createFill(layer: Zone['type'], zone: Zone, fillColor: string): MapPolygon {
  return { id: `${layer}:${zone.id}`, ring: zone.polygon, holes: zone.holes ?? [], fillColor };
}

/** The inner shore zone's edges lie on land and on the edge of the outer one. */
function hasOwnEdge(zone: Zone): boolean {
  return zone.shoreBand !== 'inner';
}

function createEdges(layer: Zone['type'], zones: Zone[], color: string, width: number) {
  const exactLines = zones.filter((zone) => !zone.isApproximate).flatMap(getClosedRings);
  const approximateLines = zones.filter((zone) => zone.isApproximate).flatMap(getClosedRings);
  return [
    { id: `${layer}:edges`, lines: exactLines, color, width, isDashed: false },
    { id: `${layer}:approximateEdges`, lines: approximateLines, color, width, isDashed: true },
  ];
}

function createSpeedLayer(zones: Zone[], banZones: Zone[], colors: ChartColors): ZoneOverlays {
  const innerZones = zones.filter((zone) => zone.shoreBand === 'inner');
  const otherZones = zones.filter((zone) => zone.shoreBand !== 'inner');
  // A zone that also shows as a ban has the purple edge only.
  const edgedZones = zones.filter((zone) => hasOwnEdge(zone) && !banZones.includes(zone));
  return {
    polygons: [
      ...otherZones.map((zone) => createFill('speedShore', zone, colors.speedZoneOuterFill)),
      ...innerZones.map((zone) => createFill('speedShore', zone, colors.speedZoneInnerFill)),
    ],
    polylines: createEdges('speedShore', edgedZones, colors.speedZoneEdge, LINE_WIDTHS.speedEdge),
  };
}

function createSportLayer(zones: Zone[], colors: ChartColors, hasProfile: boolean): ZoneOverlays {
  return {
    polygons: zones.map((zone) => createFill('sportBan', zone, colors.sportBanFill)),
    polylines: [
      {
        id: 'sportBan:edges',
        lines: zones.filter(hasOwnEdge).flatMap(getClosedRings),
        color: hasProfile ? colors.sportBanEdge : colors.sportBanFaintEdge,
        width: LINE_WIDTHS.sportEdge,
        isDashed: true,
      },
    ],
  };
}

function createExclusionLayer(zones: Zone[], colors: ChartColors): ZoneOverlays {
  return {
    polygons: zones.map((zone) => createFill('exclusion', zone, colors.exclusionFill)),
    polylines: [
      {
        id: 'exclusion:hatch',
        lines: zones.flatMap(createHatch),
        color: colors.exclusionEdge,
        width: LINE_WIDTHS.hatch,
        isDashed: false,
      },
      ...createEdges('exclusion', zones, colors.exclusionEdge, LINE_WIDTHS.exclusionEdge),
    ],
  };
}

/** Returns the visible layers of the `zones` that apply on `date`, in drawing order. */
export function createZoneOverlays(
  zones: readonly Zone[],
  { hiddenLayers, sport, date, colors }: OverlayOptions,
): ZoneOverlays {
  const hasProfile = sport !== 'none';

  function selectZones(layer: Zone['type']): Zone[] {
    if (hiddenLayers.includes(layer)) return [];
    const isProfileLayer = layer === 'sportBan' && hasProfile;
    return zones
      .filter((zone) => (isProfileLayer ? isSportBanned(zone, sport) : zone.type === layer))
      .filter((zone) => isZoneActive(zone, date));
  }

  const banZones = selectZones('sportBan');
  const speed = createSpeedLayer(selectZones('speedShore'), banZones, colors);
  const sportBan = createSportLayer(banZones, colors, hasProfile);
  const exclusion = createExclusionLayer(selectZones('exclusion'), colors);
  // Where orange and purple overlap, a rider sees the ban and everyone else the speed limit.
  const fillOrder = hasProfile ? [speed, sportBan, exclusion] : [sportBan, speed, exclusion];
  return {
    polygons: fillOrder.flatMap(({ polygons }) => polygons),
    polylines: [speed, sportBan, exclusion]
      .flatMap(({ polylines }) => polylines)
      .filter(({ lines }) => lines.length > 0),
  };
}
