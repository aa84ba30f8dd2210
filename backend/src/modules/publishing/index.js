export { prune } from './prune.js';
export { publish } from './publish.js';
export { validate } from './validate.js';
