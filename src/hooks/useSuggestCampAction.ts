import { useNavigation } from '@react-navigation/native';
import type { ButtonAction } from '../components/common/Button';

export function useSuggestCampAction(): ButtonAction {
  const navigation = useNavigation();
  return {
    label: 'Suggest a camp',
    onPress: () => navigation.navigate('Feedback', { kind: 'camp_suggestion' }),
  };
}
