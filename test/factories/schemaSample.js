import openApi from '../../server/openapi.json';
import { TOMORROW, buildRange } from './bookings';

export const SAMPLE_ID = 'record-1';
export const SAMPLE_RANGE = buildRange('10:00', '11:00');
export const SAMPLE_MONTH = '2027-02';

// The values for which a schema's type is too wide.
const SAMPLES_BY_PROPERTY = {
  currency: 'USD',
  end: SAMPLE_RANGE.end,
  // The agenda lists guests and bookings together, so they cannot share SAMPLE_ID.
  guests: [],
  month: SAMPLE_MONTH,
  nextCursor: null,
  role: 'staff',
  timeZone: 'America/New_York',
};
const SAMPLES_BY_FORMAT = {
  date: TOMORROW,
  'date-time': SAMPLE_RANGE.start,
  time: '10:00:00',
  uuid: SAMPLE_ID,
};
// A string is a decimal, because an amount has no format of its own.
const SAMPLES_BY_TYPE = {
  boolean: true,
  integer: 1,
  number: 1,
  string: '1.00',
};

function buildObjectSample({ properties = {} }) {
  return Object.fromEntries(
    Object.entries(properties).map(([name, schema]) => [
      name,
      name in SAMPLES_BY_PROPERTY
        ? SAMPLES_BY_PROPERTY[name]
        : buildSchemaSample(schema),
    ]),
  );
}

/** Builds a value of a `schema` of openapi.json, with every property set and one item in each array. */
export function buildSchemaSample(schema) {
  if (schema.$ref) {
    const name = schema.$ref.split('/').at(-1);
    return buildSchemaSample(openApi.components.schemas[name]);
  }
  if (schema.anyOf) return buildSchemaSample(schema.anyOf[0]);
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'array') return [buildSchemaSample(schema.items)];
  if (schema.type === 'object') return buildObjectSample(schema);
  return SAMPLES_BY_FORMAT[schema.format] ?? SAMPLES_BY_TYPE[schema.type];
}
