import { Text, View } from 'react-native';
import { render } from '@testing-library/react-native';
import { assertTextIsWrapped } from '../../support/assertTextIsWrapped';

it('detects a 0 that is rendered outside Text', () => {
  const tree = render(
    <View>
      <Text>Camps</Text>
      {0}
    </View>,
  ).toJSON();

  expect(() => assertTextIsWrapped(tree)).toThrow('The text "0" must be inside Text');
});
