import fc from 'fast-check';

const PROPERTY_SEED = 20270112;

/** The extreme offsets, offsets that are not whole hours, and clock changes at midnight. */
export const timeZoneArbitrary = fc.constantFrom(
  'UTC',
  'America/New_York',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Europe/London',
  'Pacific/Auckland',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

function buildInstantArbitrary(minDate, maxDate) {
  return fc.date({ min: new Date(minDate), max: new Date(maxDate), noInvalidDate: true });
}

export const instantArbitrary = buildInstantArbitrary('2020-01-01', '2037-12-31');

export const localDateArbitrary = buildInstantArbitrary('1900-01-01', '2150-12-31').map((instant) =>
  instant.toISOString().slice(0, 10),
);

/** Takes the arguments of `fc.property`. The seed is fixed, so every run checks the same cases. */
export function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: PROPERTY_SEED });
}

export function assertAsyncProperty(...propertyArguments) {
  return fc.assert(fc.asyncProperty(...propertyArguments), { seed: PROPERTY_SEED });
}
