import { StyleSheet } from 'react-native';

/** Returns the direction that Yoga gives `node`: that of the nearest view with one. */
export function getDirection(node) {
  const style = typeof node.type === 'string' && node.props.style;
  return StyleSheet.flatten(style)?.direction ?? getDirection(node.parent);
}
