import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { colors } from '../../constants/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = colors.text }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
