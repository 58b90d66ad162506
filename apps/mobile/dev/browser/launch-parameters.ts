import { object, optional, parse, picklist, type InferOutput } from 'valibot';

import { SEED_NAMES } from '../seed-data/seed-database';

const launchParametersSchema = object({
  tier: optional(picklist(['free', 'plus'])),
  seed: optional(picklist(SEED_NAMES)),
});

export function readLaunchParameters(): InferOutput<typeof launchParametersSchema> {
  return parse(
    launchParametersSchema,
    Object.fromEntries(new URLSearchParams(window.location.search)),
  );
}
