import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** While `stepBack` is given, the back button calls it and stays on the screen. */
export function useBackStep(stepBack) {
  const navigation = useNavigation();
  useEffect(() => {
    if (!stepBack) return undefined;
    return navigation.addListener('beforeRemove', (event) => {
      if (event.data.action.type !== 'GO_BACK') return;
      event.preventDefault();
      stepBack();
    });
  }, [navigation, stepBack]);
}
