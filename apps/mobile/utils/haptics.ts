import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A phone without a motor rejects, and nothing depends on the buzz.
const ignore = (): void => {};

export const haptics = {
  tap: (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
  success: (): void => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
};
