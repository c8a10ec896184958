import { Pressable } from 'react-native';
import { layout } from '../styles/layout.js';

/** A button that shows when it is pressed. */
export function Tappable({ style, ...props }) {
  return <Pressable role="button" style={({ pressed }) => [style, pressed && layout.pressed]} {...props} />;
}
