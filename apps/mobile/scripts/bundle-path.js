const { readFileSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist');

/** Returns the path of the Hermes bytecode that `npm run build` exported for `platform`. */
function getBundlePath(platform) {
  const { fileMetadata } = JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'),
  );
  return path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
}

module.exports = { getBundlePath };
