import { optimize } from 'svgo';
import { InputError } from '../../../common/errors.js';
import { keepSupportedContent } from './keepSupportedContent.js';
import { normalizeViewBox } from './normalizeViewBox.js';

const PLUGINS = [
  'removeDoctype',
  'removeXMLProcInst',
  'removeComments',
  'removeEditorsNSData',
  'mergeStyles',
  { name: 'inlineStyles', params: { onlyMatchedOnce: false } },
  'convertStyleToAttrs',
  normalizeViewBox,
  keepSupportedContent,
  'removeUnusedNS',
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
