import { getGeometryCentre } from './geometry.js';
import { assertRowCount, createFileError } from './importFile.js';
import { buildImportRow, collapseSpaces, createIssue } from './importRow.js';
import { getSkipReason, readOsmTags } from './osmTags.js';

const ELEMENT_TYPES = { n: 'node', w: 'way', r: 'relation' };

/** Returns 'node/123' from the id that Overpass Turbo ('node/123') or osmium ('n123') writes, or undefined. */
function getElementId(id, properties) {
  const candidates = [id, properties['@id'], properties.id, `${properties['@type']}/${properties['@id']}`];
  for (const candidate of candidates.filter((value) => typeof value === 'string')) {
    const match = /^(n|w|r|node\/|way\/|relation\/)(\d{1,19})$/.exec(candidate);
    if (match) return `${ELEMENT_TYPES[match[1][0]]}/${match[2]}`;
  }
  return undefined;
}

/** Returns the non-empty scalar values of `properties` as strings. Some exporters write null for a missing tag. */
function pickTextValues(properties) {
  const entries = Object.entries(properties ?? {})
    .filter(([, value]) => typeof value === 'string' || typeof value === 'number')
    .map(([key, value]) => [key, collapseSpaces(String(value))]);
  return Object.fromEntries(entries.filter(([, value]) => value !== ''));
}

function parseFeature(feature) {
  // Some exporters nest the tags inside the properties.
  const tags = pickTextValues(feature?.properties?.tags ?? feature?.properties);
  const key = getElementId(feature?.id, tags);

  const skipReason = getSkipReason(tags);
  if (skipReason) return { name: tags.name ?? key ?? '', errors: [], warnings: [], skipReason };

  const { fields, warnings } = readOsmTags(tags);
  const position = getGeometryCentre(feature.geometry);
  const errors = position ? [] : [createIssue('position', 'geometry_unreadable')];
  return buildImportRow({ fields: { ...fields, position }, errors, warnings, key });
}

/** Takes a parsed GeoJSON export of OpenStreetMap data. Returns an import row for each feature, numbered from 1. */
export function parseOsmFeatures(geoJson) {
  const features = geoJson?.type === 'Feature' ? [geoJson] : geoJson?.features;
  if (!Array.isArray(features)) throw createFileError('not_geojson');
  assertRowCount(features.length);

  return features.map((feature, index) => ({ rowNumber: index + 1, ...parseFeature(feature) }));
}
