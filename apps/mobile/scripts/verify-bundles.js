// Fails when the source map of a production bundle lists a file of the dev or test tooling.
const { readFileSync } = require('node:fs');

const { getBundlePath } = require('./bundle-path');

const PRODUCTION_ENTRY = '/apps/mobile/index.tsx';
const TOOLING_SOURCE_PATTERN = /^\/apps\/mobile\/((dev|test|e2e|benchmarks)\/|.*\.test\.tsx?$)/;

function verifyBundle(platform) {
  const sourceMapPath = `${getBundlePath(platform)}.map`;
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  // Without this check, a change in the format of `sources` would let every bundle pass.
  if (!sources.includes(PRODUCTION_ENTRY))
    throw new Error(`${sourceMapPath} does not list the entry ${PRODUCTION_ENTRY}`);

  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));
  if (toolingSources.length > 0)
    throw new Error(`The ${platform} bundle contains tooling files: ${toolingSources.join(', ')}`);
  console.log(`${platform}: none of ${sources.length} sources is a dev or test file`);
}

['ios', 'android'].forEach(verifyBundle);
