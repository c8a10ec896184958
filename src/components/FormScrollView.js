import { createContext, useCallback, useContext, useRef } from 'react';
import { ScrollView } from 'react-native';

// Keeps the field's label and the preceding control visible.
const TOP_OFFSET = 96;

const ScrollToInputContext = createContext(null);

/** Returns `scrollToInput(input)` for the enclosing FormScrollView, or null if there is none. */
export const useScrollToInput = () => useContext(ScrollToInputContext);

/** Focus alone can leave a field's error message below the viewport, so fields can also request a scroll. */
export function FormScrollView(props) {
  const scrollViewRef = useRef(null);
  const scrollToInput = useCallback((input) => {
    const scrollView = scrollViewRef.current;
    input.measureLayout(scrollView.getInnerViewRef(), (left, top) => {
      scrollView.scrollTo({ y: Math.max(top - TOP_OFFSET, 0) });
    });
  }, []);

  return (
    <ScrollToInputContext value={scrollToInput}>
      <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...props} />
    </ScrollToInputContext>
  );
}
