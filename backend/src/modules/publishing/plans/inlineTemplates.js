const TEMPLATE_ELEMENTS = ['linearGradient', 'radialGradient', 'pattern'];

function inlineTemplate(node, nodesByReference) {
  const { href, ...ownAttributes } = node.attributes;
  // Removing href first also ends a circular chain.
  node.attributes = ownAttributes;
  const template = nodesByReference.get(href);
  if (!template) return;

  inlineTemplate(template, nodesByReference);
  const { id, ...templateAttributes } = template.attributes;
  node.attributes = { ...templateAttributes, ...ownAttributes };
  if (node.children.length === 0) node.children = structuredClone(template.children);
}

/** Inkscape and Illustrator let one gradient inherit its stops from another by href, which react-native-svg ignores. */
export const inlineTemplates = {
  name: 'inlineTemplates',
  fn() {
    const nodesByReference = new Map();
    return {
      element: {
        enter(node) {
          if (TEMPLATE_ELEMENTS.includes(node.name)) nodesByReference.set(`#${node.attributes.id}`, node);
        },
      },
      root: {
        exit() {
          for (const node of nodesByReference.values()) inlineTemplate(node, nodesByReference);
        },
      },
    };
  },
};
