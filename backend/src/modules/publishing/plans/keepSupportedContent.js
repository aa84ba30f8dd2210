/** An SVGO plugin. */
export const keepSupportedContent = {
  name: 'keepSupportedContent',
  fn: () => ({
    element: {
      enter(node, parent) {
        if (['script', 'style', 'foreignObject'].includes(node.name)) {
          parent.children = parent.children.filter((child) => child !== node);
        }
        if (node.name === 'switch') node.name = 'g';
      },
    },
  }),
};
