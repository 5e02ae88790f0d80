import { createPack, type Pack } from '../../scripts/export/createPack';
import type { ContentBundle } from '../../src/features/content/core';

/** A valid bundle that has only the required fields. */
export function createMinimalBundle(overrides: Partial<ContentBundle> = {}): ContentBundle {
  const position = { lake: 'zurich', lat: 47.25, lon: 8.7 } as const;
  return {
    version: 'shipped',
    publishedAt: '2027-01-01T00:00:00Z',
    zones: [
      {
        id: 'zone',
        type: 'speedShore',
        lake: 'zurich',
        polygon: [
          [8.7, 47.25],
          [8.71, 47.25],
          [8.71, 47.26],
        ],
        speedLimitKmh: 10,
        bannedSports: [],
        validFrom: null,
        validTo: null,
        description: 'Uferzone',
      },
    ],
    ports: [
      {
        id: 'port',
        name: 'Stäfa',
        ...position,
        infrastructure: [],
        moorings: 10,
        guestBerths: 1,
        contactIds: ['contact'],
      },
    ],
    shipStations: [{ id: 'station', name: 'Stäfa', ...position }],
    departures: [
      {
        stationId: 'station',
        time: '10:00',
        line: '1',
        direction: 'Rapperswil',
        serviceDays: ['mon'],
        seasonFrom: '2027-01-01',
        seasonTo: '2027-12-31',
      },
    ],
    infoArticles: [
      { id: 'article', section: 'safety', title: 'Sturm', bodyMarkdown: 'Text', imageKeys: [] },
    ],
    contacts: [{ id: 'contact', group: 'police', label: 'Polizei', phone: '117', url: null }],
    ...overrides,
  };
}

/** Returns `tileCount` tiles "15/x/y.png" whose bytes all equal `fillByte`. */
export function createTestTiles(fillByte: number, tileCount = 20, tileBytes = 10_000) {
  return Object.fromEntries(
    Array.from({ length: tileCount }, (_, index) => [
      `15/${Math.floor(index / 10)}/${index % 10}.png`,
      new Uint8Array(tileBytes).fill(fillByte),
    ]),
  );
}

export function createTestPack(tiles = createTestTiles(1)): Pack {
  return createPack(tiles, { minZoom: 9, maxZoom: 15 });
}

/** Returns the files that a content host serves for `pack`, by name. */
export function getPackFiles({ manifest, archive }: Pack): Map<string, Uint8Array | string> {
  return new Map<string, Uint8Array | string>([
    ['pack-manifest.json', JSON.stringify(manifest)],
    [manifest.fileName, archive],
  ]);
}
