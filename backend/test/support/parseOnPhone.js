import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { compileFunction } from 'node:vm';

const require = createRequire(import.meta.url);

function loadModule(name, dependencies) {
  const source = readFileSync(require.resolve(`react-native-svg/lib/commonjs/${name}.js`), 'utf8');
  const exports = {};
  compileFunction(source, ['exports', 'require'])(exports, (id) => dependencies[id] ?? require(id));
  return exports;
}

// The parser and its table of tags are the library's own. Its native components are replaced by their names.
const componentNames = new Proxy({}, { get: (target, name) => name });
const xmlTags = loadModule('xmlTags', { './elements': componentNames });
const { parse } = loadModule('xml', { './xmlTags': xmlTags, './utils/fetchData': {} });

function listComponents(element) {
  // The parser gives an unknown tag a function component that draws nothing, not even its children.
  if (typeof element.type !== 'string') return [];
  const { children = [], ...props } = element.props;
  const text = children.filter((child) => typeof child === 'string').join('');
  return [{ name: element.type, props, text }, ...children.flatMap(listComponents)];
}

/** Returns the root's props and, in document order, the components that SvgXml would render for svg. */
export function parseOnPhone(svg) {
  const root = parse(svg);
  return { rootProps: root.props, components: root.children.flatMap(listComponents) };
}
