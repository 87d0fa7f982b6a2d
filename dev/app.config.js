import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const MOBILE_DIRECTORY = '../mobile/';

function rebasePath(_key, value) {
  return typeof value === 'string' ? value.replace(/^\.\//, MOBILE_DIRECTORY) : value;
}

export default function createConfig({ projectRoot }) {
  const appJson = readFileSync(join(projectRoot, MOBILE_DIRECTORY, 'app.json'), 'utf8');
  const { expo: mobileConfig } = JSON.parse(appJson, rebasePath);
  return {
    ...mobileConfig,
    platforms: [...mobileConfig.platforms, 'web'],
    web: { output: 'single', favicon: `${MOBILE_DIRECTORY}assets/images/logo.png` },
  };
}
