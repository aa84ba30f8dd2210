const TEXT_ELEMENTS = ['text', 'tspan', 'textPath'];
const SUPPORTED_ELEMENTS = new Set([
  ...TEXT_ELEMENTS,
  ...['svg', 'g', 'defs', 'symbol', 'use', 'image', 'clipPath', 'mask', 'marker'],
  ...['path', 'rect', 'circle', 'ellipse', 'line', 'polyline', 'polygon'],
  ...['linearGradient', 'radialGradient', 'stop', 'pattern'],
  ...['filter', 'feBlend', 'feColorMatrix', 'feComposite', 'feDropShadow', 'feFlood', 'feGaussianBlur'],
  ...['feMerge', 'feMergeNode', 'feOffset'],
]);
const EMBEDDED_IMAGE_PATTERN = /^data:image\/(png|jpe?g|webp|gif);base64,/;

function isSupported(node, parent) {
  if (node.type === 'text' || node.type === 'cdata') return TEXT_ELEMENTS.includes(parent.name);
  if (node.type !== 'element') return false;

  const reference = node.attributes.href ?? node.attributes['xlink:href'] ?? '';
  if (node.name === 'image') return EMBEDDED_IMAGE_PATTERN.test(reference);
  if (node.name === 'use') return reference.startsWith('#');
  return SUPPORTED_ELEMENTS.has(node.name);
}

/** Returns what react-native-svg draws in place of an element that it would drop together with its children. */
function replaceContainer(node, parent) {
  if (node.name === 'a') return { ...node, name: TEXT_ELEMENTS.includes(parent.name) ? 'tspan' : 'g' };
  if (node.name === 'switch') {
    // A viewer draws the first child that it supports. Illustrator's own data comes first and needs an extension.
    const children = node.children.map((child) => replaceContainer(child, node));
    const drawnChild = children.find((child) => isSupported(child, node) && !child.attributes.requiredExtensions);
    return { ...node, name: 'g', children: drawnChild ? [drawnChild] : [] };
  }
  if (node.name === 'symbol' && !node.attributes.viewBox) {
    return { type: 'element', name: 'defs', attributes: {}, children: [{ ...node, name: 'g' }] };
  }
  return node;
}

function filterChildren(parent) {
  parent.children = parent.children
    .map((node) => replaceContainer(node, parent))
    .filter((node) => isSupported(node, parent));
}

/** Removes scripts, style sheets, animations, editor data, linked files and everything else that is not listed here. */
export const keepSupportedElements = {
  name: 'keepSupportedElements',
  fn: () => ({ root: { enter: filterChildren }, element: { enter: filterChildren } }),
};
