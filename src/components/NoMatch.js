import { useTranslation } from 'react-i18next';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';

export function NoMatch({ onClear }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="search" tone="grey" title={t('common.noMatchTitle')} message={t('common.noMatch')}>
      <Button kind="tinted" label={t('common.showAll')} onPress={onClear} />
    </EmptyState>
  );
}
