// Loads a .sql import as its text under tsx, as Babel's inline-import does for Metro and Jest.
const { readFileSync } = require('node:fs');

require.extensions['.sql'] = (module, filePath) => {
  module.exports = readFileSync(filePath, 'utf8');
};
