import { ChoiceSheet } from '../components/ChoiceSheet.js';
import { usePrompt } from './usePrompt.js';

/** `openMenu(title, actions)` shows `{icon, label, run}` rows and runs the one that is tapped. */
export function useMenu() {
  const prompt = usePrompt();
  return async (title, actions) => {
    const choices = actions.filter(Boolean).map(({ run, ...row }) => ({ ...row, value: run }));
    (await prompt(ChoiceSheet, { title, choices }))?.();
  };
}
