import { optimize } from 'svgo';
import { InputError } from '../../../common/errors.js';
import { cleanAttributes } from './cleanAttributes.js';
import { inlineTemplates } from './inlineTemplates.js';
import { keepSupportedElements } from './keepSupportedElements.js';
import { normalizeRoot } from './normalizeRoot.js';
import { normalizeText } from './normalizeText.js';

const UNKNOWN_ATTRIBUTES_ONLY = {
  unknownContent: false,
  defaultAttrs: false,
  uselessOverrides: false,
  keepDataAttrs: false,
  keepAriaAttrs: false,
};

// The names in quotation marks are SVGO's own plugins.
const PLUGINS = [
  { name: 'inlineStyles', params: { onlyMatchedOnce: false, removeMatchedSelectors: false } },
  'convertStyleToAttrs',
  keepSupportedElements,
  normalizeRoot,
  cleanAttributes,
  inlineTemplates,
  { name: 'removeUnknownsAndDefaults', params: UNKNOWN_ATTRIBUTES_ONLY },
  normalizeText,
  { name: 'cleanupIds', params: { minify: false } },
];

/** Rewrites an SVG document into the subset that SvgXml of react-native-svg draws. */
export function normalizeSvg(svg) {
  try {
    return optimize(svg, { plugins: PLUGINS }).data;
  } catch (error) {
    if (error instanceof InputError) throw error;
    throw new InputError(`The plan is not valid SVG (${error.message.split('\n')[0]}). Export it again.`);
  }
}
