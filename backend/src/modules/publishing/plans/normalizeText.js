function listTextNodes(node) {
  return node.type === 'element' ? node.children.flatMap(listTextNodes) : [node];
}

function normalizeTextElement(element) {
  const textNodes = listTextNodes(element);
  for (const [index, node] of textNodes.entries()) {
    let text = node.value.replace(/[ \t\r\n]+/g, ' ');
    if (index === 0) text = text.trimStart();
    if (index === textNodes.length - 1) text = text.trimEnd();

    node.type = /[&<>"']|^ $/.test(text) ? 'cdata' : 'text';
    // "]]>" would end the CDATA section, so it continues in a second one.
    node.value = text.replaceAll(']]>', ']]]]><![CDATA[>');
  }
}

/**
 * react-native-svg neither collapses white space nor decodes entities, and it drops a lone space. It does read CDATA,
 * which keeps "Café & shop" literal in a document that is still valid XML.
 */
export const normalizeText = {
  name: 'normalizeText',
  fn: () => ({
    element: {
      enter(node) {
        if (node.name === 'text') normalizeTextElement(node);
      },
    },
  }),
};
