import { useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { PromptContext } from '../hooks/usePrompt.js';
import { layout } from '../styles/layout.js';

let lastKey = 0;

/**
 * Draws prompts over the app. They are views and not native modals, because iOS will not open a picker or the
 * share sheet while a modal is closing.
 */
export function PromptHost({ children }) {
  const [prompts, setPrompts] = useState([]);

  const prompt = useCallback(
    (Component, props) =>
      new Promise((resolve) => {
        const key = (lastKey += 1);
        function onClose(answer) {
          setPrompts((open) => open.filter((other) => other.key !== key));
          resolve(answer);
        }
        Keyboard.dismiss();
        setPrompts((open) => [...open, { key, element: <Component {...props} onClose={onClose} /> }]);
      }),
    [],
  );

  return (
    <PromptContext value={prompt}>
      <View aria-hidden={prompts.length > 0} collapsable={false} style={layout.grow}>
        {children}
      </View>
      {prompts.map(({ key, element }, index) => (
        <View key={key} aria-hidden={index < prompts.length - 1} collapsable={false} style={StyleSheet.absoluteFill}>
          {element}
        </View>
      ))}
    </PromptContext>
  );
}
