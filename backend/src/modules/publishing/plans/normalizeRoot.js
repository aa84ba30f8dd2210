import { InputError } from '../../../common/errors.js';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';
const PIXELS_PER_UNIT = { '': 1, px: 1, pt: 96 / 72, pc: 16, mm: 96 / 25.4, cm: 96 / 2.54, in: 96 };

function convertToPixels(length = '') {
  const [, value, unit] = /^([\d.]+)([a-z]*)$/.exec(length.trim()) ?? [];
  return Number(value) * PIXELS_PER_UNIT[unit];
}

function readViewBox({ viewBox, width, height }) {
  const values = viewBox
    ? viewBox
        .trim()
        .split(/[\s,]+/)
        .map(Number)
    : [0, 0, convertToPixels(width), convertToPixels(height)];
  if (values.length !== 4 || !values.every(Number.isFinite) || values[2] <= 0 || values[3] <= 0) {
    throw new InputError('The plan has no valid viewBox, and no width and height to derive one from.');
  }
  return values.join(' ');
}

/**
 * The app sizes the plan and positions its markers from the viewBox alone. The root's other attributes move to a group,
 * because react-native-svg passes only some of them on to the children.
 */
export const normalizeRoot = {
  name: 'normalizeRoot',
  fn({ children: [svg] }) {
    if (svg?.name !== 'svg') throw new InputError('The plan is not an SVG drawing.');

    const { xmlns, viewBox, width, height, x, y, ...inheritedAttributes } = svg.attributes;
    svg.children = [{ type: 'element', name: 'g', attributes: inheritedAttributes, children: svg.children }];
    svg.attributes = { xmlns: SVG_NAMESPACE, viewBox: readViewBox({ viewBox, width, height }) };
  },
};
