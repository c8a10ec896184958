import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The released app's settings, plus the browser. */
export default ({ projectRoot }) => {
  const released = readFileSync(join(projectRoot, '../app.json'), 'utf8');
  const { expo } = JSON.parse(released.replaceAll('./assets/', '../assets/'));
  return { ...expo, platforms: [...expo.platforms, 'web'], web: { favicon: '../assets/mark.png', output: 'single' } };
};
