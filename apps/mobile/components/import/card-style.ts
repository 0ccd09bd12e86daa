import type { ViewStyle } from 'react-native';
import { colors, radius, space } from '../../constants/theme';

export const cardStyle: ViewStyle = {
  gap: space.md,
  padding: space.lg,
  borderRadius: radius.lg,
  borderWidth: 1,
  borderColor: colors.hairline,
  backgroundColor: colors.raised,
};
