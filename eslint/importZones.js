const { readdirSync } = require('node:fs');
const path = require('node:path');

const FEATURES = ['preferences', 'catalogue', 'downloads', 'points', 'history', 'player', 'tours', 'map', 'postcards'];

// A layer may import only the layers that come before it.
const LAYERS = [
  ['protocol'],
  ['frontend/i18n', 'frontend/src/theme', 'frontend/src/api'],
  ['frontend/src/common'],
  ['frontend/src/components'],
  ...FEATURES.map((feature) => [`frontend/src/features/${feature}`]),
  ['frontend/src/screens'],
  ['frontend/app'],
];

const layerZones = LAYERS.slice(0, -1).map((target, index) => ({ target, from: LAYERS.slice(index + 1).flat() }));

const screenZones = readdirSync(path.join(__dirname, '../frontend/src/screens')).map((screen) => ({
  target: `frontend/src/screens/${screen}`,
  from: 'frontend/src/screens',
  except: [screen],
}));

module.exports = [
  ...layerZones,
  ...screenZones,
  { target: LAYERS.flat(), from: 'frontend/src/adapters' },
  { target: ['frontend', 'backend', 'protocol'], from: ['dev', 'test', 'benchmarks'] },
  { target: ['frontend', 'protocol'], from: 'backend' },
  { target: 'backend', from: 'frontend' },
];
