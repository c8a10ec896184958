import Ionicons from '@expo/vector-icons/Ionicons';
import { palette } from '../styles/tokens.js';

export function Icon({ name, size = 22, color = palette.slate }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
