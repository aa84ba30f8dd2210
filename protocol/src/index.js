export * from './languages.js';
export * from './limits.js';
export * from './paths.js';
export * from './qrPayload.js';
export * from './schemas.js';
export * from './symbol.js';
export * from './vocabulary.js';
