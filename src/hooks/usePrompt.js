import { createContext, useContext } from 'react';

export const PromptContext = createContext(null);

/** `await prompt(Component, props)` shows a dialog or sheet, and gives what it passes to its `onClose`. */
export const usePrompt = () => useContext(PromptContext);
