import { parse } from 'react-native-svg';

/** Returns { viewBox, elements } of a published plan, or null when svgText is not one, such as a Wi-Fi sign-in page. */
export function parsePlan(svgText) {
  try {
    const { props, children } = parse(svgText);
    return {
      viewBox: props.viewBox
        .trim()
        .split(/[\s,]+/)
        .map(Number),
      elements: children,
    };
  } catch {
    return null;
  }
}
