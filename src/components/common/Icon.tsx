import type { ReactElement } from 'react';
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '../../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative glyph. Screen readers skip it, so its control or adjacent text carries the meaning. */
export function Icon({ name, size = 20, color = colors.text }: IconProps): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />;
}
