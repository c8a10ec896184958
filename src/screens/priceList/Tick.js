import { Icon } from '../../components/Icon.js';
import { palette } from '../../styles/tokens.js';

export function Tick({ isOn }) {
  return <Icon name={isOn ? 'checkbox' : 'square-outline'} size={24} color={isOn ? palette.blue : palette.muted} />;
}
