const FONT_SHORTHAND_PATTERN = /(?:^|;)\s*font\s*:([^;]*?)([\d.]+(?:px|pt|em))(?:\/\S+)?\s+([^;]+)/;
const LOCAL_URL_PATTERN = /^url\(#[^()]+\)$/;
const REMOVED_NAME_PATTERN = /^on|:|^(class|style|visibility|enable-background)$/i;
// The parser of react-native-svg decodes no entities and treats a backslash as an escape.
const UNSUPPORTED_CHARACTER_PATTERN = /[&<>\\]/;

function expandFontShorthand(style = '') {
  const [, keywords, size, family] = FONT_SHORTHAND_PATTERN.exec(style) ?? [];
  if (!size) return {};
  return {
    'font-style': /italic|oblique/.test(keywords) ? 'italic' : 'normal',
    'font-weight': /bold|[1-9]00/.exec(keywords)?.[0] ?? 'normal',
    'font-size': size,
    'font-family': family,
  };
}

function cleanValue(name, value) {
  const unquotedValue = value.replace(/["']/g, '').trim();
  return unquotedValue.replace(/\s+/g, name === 'href' ? '' : ' ');
}

function isAllowed(node, name, value) {
  if (REMOVED_NAME_PATTERN.test(name) || UNSUPPORTED_CHARACTER_PATTERN.test(value)) return false;
  if (name === 'href') return node.name === 'image' || value.startsWith('#');
  return !/url\(/i.test(value) || LOCAL_URL_PATTERN.test(value);
}

function cleanElement(node) {
  const attributes = { ...expandFontShorthand(node.attributes.style), ...node.attributes };
  if (attributes['xlink:href']) attributes.href ??= attributes['xlink:href'];
  if (attributes.visibility === 'hidden') attributes.display = 'none';

  node.attributes = Object.fromEntries(
    Object.entries(attributes)
      .map(([name, value]) => [name, cleanValue(name, value)])
      .filter(([name, value]) => isAllowed(node, name, value)),
  );
}

/** Removes event handlers, external references and editor attributes, and rewrites what react-native-svg misreads. */
export const cleanAttributes = { name: 'cleanAttributes', fn: () => ({ element: { enter: cleanElement } }) };
