import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAutomaticBackup } from '../hooks/useAutomaticBackup.js';
import { useServices } from '../hooks/useServices.js';
import { selectBackup } from '../store/backupSlice.js';
import { preloadSchemas } from '../store/commit.js';
import { sweepPhotos } from '../store/photoThunks.js';
import { layout } from '../styles/layout.js';
import { palette } from '../styles/tokens.js';
import { selectStage, STAGES } from './stages.js';

const Stack = createStackNavigator();
const LOOK = { ...DefaultTheme, colors: { ...DefaultTheme.colors, primary: palette.blue, background: palette.page } };
const SCREEN_OPTIONS = { headerShown: false, cardStyle: layout.grow };

export function RootNavigator() {
  const dispatch = useDispatch();
  const { reportFault } = useServices();
  const navigation = useNavigationContainerRef();
  const stage = useSelector(selectStage);
  const lapse = useSelector((state) => selectBackup(state).lapse);

  useAutomaticBackup();
  useEffect(() => {
    dispatch(sweepPhotos()).then(preloadSchemas).catch(reportFault);
  }, [dispatch, reportFault]);
  // Sign-in opens on top, so that whatever was being typed is still there afterwards.
  useEffect(() => {
    if (lapse) navigation.navigate('SignIn');
  }, [lapse, navigation]);

  return (
    <NavigationContainer ref={navigation} theme={LOOK} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Group navigationKey={stage}>
          {Object.entries(STAGES[stage]).map(([name, screen]) => (
            <Stack.Screen key={name} name={name} getComponent={screen} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
