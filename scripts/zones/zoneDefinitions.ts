import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { z } from 'zod/v3';
import { zoneSchema } from '../../src/features/content/core';
import { lakeSchema } from '../../src/shared/map/shorelineSchema';
import { parseWithSchema } from '../shared/parseWithSchema';
import { positionSchema } from '../shoreline/chartFeatures';
import { cantonSchema } from '../shoreline/sourceFiles';

const DEFINITIONS_PATH = 'content/zones.yaml';

const distanceSchema = z.number().positive();
const cantonListSchema = z.array(cantonSchema).min(1);

const basicShapeSchema = z.union([
  z.strictObject({ polygon: z.array(positionSchema).min(3) }),
  z.strictObject({ circle: z.strictObject({ center: positionSchema, radiusM: distanceSchema }) }),
  z.strictObject({
    corridor: z.strictObject({ line: z.array(positionSchema).min(2), halfWidthM: distanceSchema }),
  }),
  z.strictObject({ shoreDistanceM: distanceSchema }),
  z.strictObject({ cantons: cantonListSchema }),
  z.strictObject({
    islands: z.strictObject({ names: z.array(z.string()).min(1), distanceM: distanceSchema }),
  }),
  z.strictObject({
    stations: z.strictObject({ cantons: cantonListSchema, distanceM: distanceSchema }),
  }),
]);

const shapeSchema = z.union([
  ...basicShapeSchema.options,
  z.strictObject({ anyOf: z.array(basicShapeSchema).min(2) }),
]);

const zoneFields = zoneSchema.shape;
const textSchema = z.string().min(1);

/** Strict, so that a misspelt key fails the build and does not drop a rule. */
const zoneDefinitionSchema = z.strictObject({
  id: zoneFields.id,
  type: zoneFields.type,
  lakes: z.array(lakeSchema).min(1),
  within: z.array(shapeSchema).default([]),
  except: z.array(shapeSchema).default([]),
  speedLimitKmh: zoneFields.speedLimitKmh.default(null),
  downstreamSpeedLimitKmh: z.number().positive().optional(),
  bannedSports: zoneFields.bannedSports.default([]),
  validFrom: zoneFields.validFrom.default(null),
  validTo: zoneFields.validTo.default(null),
  shoreBand: zoneFields.shoreBand,
  isApproximate: zoneFields.isApproximate,
  name: textSchema,
  nameEn: textSchema,
  description: textSchema,
  descriptionEn: textSchema,
  entryNotice: zoneFields.entryNotice,
  entryNoticeEn: zoneFields.entryNoticeEn,
  legalSource: textSchema,
});

const zoneDefinitionsSchema = z.array(
  zoneDefinitionSchema
    .refine(
      ({ type, speedLimitKmh }) => type !== 'speedShore' || speedLimitKmh !== null,
      'A speedShore zone needs speedLimitKmh',
    )
    .refine(
      ({ type, bannedSports }) => type !== 'sportBan' || bannedSports.length > 0,
      'A sportBan zone needs bannedSports',
    ),
);

export type Shape = z.infer<typeof shapeSchema>;
export type ZoneDefinition = z.infer<typeof zoneDefinitionSchema>;

export function parseZoneDefinitions(yamlText: string): ZoneDefinition[] {
  return parseWithSchema(zoneDefinitionsSchema, parse(yamlText, { merge: true }), DEFINITIONS_PATH);
}

export function loadZoneDefinitions(): ZoneDefinition[] {
  return parseZoneDefinitions(readFileSync(DEFINITIONS_PATH, 'utf8'));
}
