import { useTranslation } from 'react-i18next';
import { Question } from '../components/Question.js';
import { usePrompt } from './usePrompt.js';

export function useConfirmDeletion() {
  const { t } = useTranslation();
  const prompt = usePrompt();
  return (title, message) =>
    prompt(Question, { icon: 'trash-outline', tone: 'red', title, message, confirmLabel: t('common.delete') });
}
