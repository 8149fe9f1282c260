import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Fails unless the output of `expo export --source-maps` holds the release entry's modules only.

const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|server|scripts|benchmarks)\//;
const REQUIRED_SOURCE_PATTERN = /^\/?src\/services\/device\//;

function listBundleSources(platform: string): string[] {
  const directory = path.join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as {
        sources: string[];
      };
      return sourceMap.sources;
    });
}

for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  if (!sources.some((source) => REQUIRED_SOURCE_PATTERN.test(source))) {
    throw new Error(`The ${platform} source map lists no module from src/services/device`);
  }
  console.log(`${platform}: ${sources.length} modules, none of them development code`);
}
