import * as Haptics from 'expo-haptics';

// Not every phone can vibrate, and nothing depends on it.
const ignore = () => {};

export const haptics = {
  tick: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore),
  success: () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
};
