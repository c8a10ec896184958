import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Question } from '../components/Question.js';
import { usePrompt } from './usePrompt.js';
import { useStableCallback } from './useStableCallback.js';

export function useAskToDiscard() {
  const { t } = useTranslation();
  const prompt = usePrompt();
  return useStableCallback(() =>
    prompt(Question, {
      icon: 'alert-circle-outline',
      tone: 'red',
      title: t('leaving.title'),
      message: t('leaving.message'),
      confirmLabel: t('leaving.discard'),
      cancelLabel: t('leaving.stay'),
    }),
  );
}

/** Asks before a screen with unsaved changes closes, by any route. Gives a function that leaves without asking. */
export function useLeaveGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const askToDiscard = useAskToDiscard();
  const mayLeave = useRef(false);

  useEffect(() => {
    if (!hasUnsavedChanges) return undefined;
    return navigation.addListener('beforeRemove', async (event) => {
      if (mayLeave.current) return;
      event.preventDefault();
      mayLeave.current = await askToDiscard();
      if (mayLeave.current) navigation.dispatch(event.data.action);
    });
  }, [hasUnsavedChanges, navigation, askToDiscard]);

  return () => {
    mayLeave.current = true;
    navigation.goBack();
  };
}
