import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { layout } from '../styles/layout.js';
import { palette } from '../styles/tokens.js';

export function Waiting() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.opening')} size="large" color={palette.blue} style={layout.grow} />;
}
