// Fails if a production bundle in dist/ holds a module from dev/ or test/.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\//;

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

for (const platform of ['ios', 'android']) {
  const sourceMapPath = `dist/${fileMetadata[platform].bundle}.map`;
  const sources: string[] = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
  // Without this, a change in the format of source paths would make the next check pass.
  assert(sources.includes('/AppRoot.tsx'), `${sourceMapPath} must list "/AppRoot.tsx"`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert(
    developmentSources.length === 0,
    `${platform} bundle holds ${developmentSources.join(', ')}`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
