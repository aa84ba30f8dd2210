import { InputError } from '../../../common/errors.js';

const PIXELS_PER_UNIT = { '': 1, px: 1, pt: 96 / 72, pc: 16, mm: 96 / 25.4, cm: 96 / 2.54, in: 96 };

export function convertToPixels(length = '') {
  const [, value, unit] = /^(-?[\d.]+)([a-z]*)$/.exec(length.trim()) ?? [];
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

/** An SVGO plugin. The app sizes the plan and positions its markers from the viewBox alone. */
export const normalizeViewBox = {
  name: 'normalizeViewBox',
  fn(root) {
    const svg = root.children.find((node) => node.type === 'element');
    if (svg?.name !== 'svg') throw new InputError('The plan is not an SVG drawing.');

    const { width, height, x, y, preserveAspectRatio, ...attributes } = svg.attributes;
    svg.attributes = { ...attributes, xmlns: 'http://www.w3.org/2000/svg', viewBox: readViewBox(svg.attributes) };
  },
};
