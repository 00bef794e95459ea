import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { IconButton } from './IconButton';

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton label="Back" icon="chevron-left" isElevated onPress={navigation.goBack} />;
}
