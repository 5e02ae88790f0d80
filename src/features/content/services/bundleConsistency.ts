import type { InfoArticle } from './articleSchema';
import type { Contact } from './contactSchema';
import type { Port } from './portSchema';
import type { Timetable } from './timetableSchema';
import type { Zone } from './zoneSchema';

interface Collections extends Timetable {
  zones: Zone[];
  ports: Port[];
  infoArticles: InfoArticle[];
  contacts: Contact[];
}

const COLLECTIONS_WITH_IDS = [
  'zones',
  'ports',
  'shipStations',
  'shipOperators',
  'infoArticles',
  'contacts',
] as const;

/** Returns one message per duplicate id, dangling reference and zone that ends before it starts. */
export function findBundleProblems(bundle: Collections): string[] {
  return [
    ...findDuplicateIds(bundle),
    ...findDanglingReferences(bundle),
    ...findReversedZoneDates(bundle),
  ];
}

function findDuplicateIds(bundle: Collections): string[] {
  const problems: string[] = [];
  for (const collectionName of COLLECTIONS_WITH_IDS) {
    const seenIds = new Set<string>();
    for (const { id } of bundle[collectionName] ?? []) {
      if (seenIds.has(id)) problems.push(`${collectionName}: duplicate id "${id}"`);
      seenIds.add(id);
    }
  }
  return problems;
}

function findDanglingReferences(bundle: Collections): string[] {
  const contactIds = new Set(bundle.contacts.map(({ id }) => id));
  const stationIds = new Set(bundle.shipStations.map(({ id }) => id));
  const operatorIds = new Set(bundle.shipOperators?.map(({ id }) => id));
  const problems: string[] = [];
  for (const port of bundle.ports) {
    for (const contactId of port.contactIds) {
      if (contactIds.has(contactId)) continue;
      problems.push(`Port "${port.id}": contactId "${contactId}" is not in contacts`);
    }
  }
  for (const { stationId, time } of bundle.departures) {
    if (stationIds.has(stationId)) continue;
    problems.push(`Departure at ${time}: stationId "${stationId}" is not in shipStations`);
  }
  for (const { operatorId } of [...bundle.shipStations, ...(bundle.timetableCoverage ?? [])]) {
    if (operatorId === undefined || operatorIds.has(operatorId)) continue;
    problems.push(`operatorId "${operatorId}" is not in shipOperators`);
  }
  return problems;
}

/** The dates are "yyyy-MM-dd", so they compare as strings. */
function findReversedZoneDates(bundle: Collections): string[] {
  const problems: string[] = [];
  for (const { id, validFrom, validTo } of bundle.zones) {
    if (validFrom === null || validTo === null || validFrom <= validTo) continue;
    problems.push(`Zone "${id}": validFrom ${validFrom} is after validTo ${validTo}`);
  }
  return problems;
}
