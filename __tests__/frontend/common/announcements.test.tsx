import { AccessibilityInfo } from 'react-native';
import { render } from '@testing-library/react-native';
import { Notice } from '../../../src/components/common/Notice';
import { TextField } from '../../../src/components/common/TextField';

const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announceMessage.mockClear());

it("announces a field's error with its label", () => {
  render(<TextField label="First name" errorMessage="Enter a first name" />);

  expect(announceMessage.mock.calls).toEqual([['First name: Enter a first name']]);
});

it.each(['danger', 'warning'])('announces the whole text of a %s notice', variant => {
  render(<Notice variant={variant}>Ava has {2} clashes.</Notice>);

  expect(announceMessage.mock.calls).toEqual([['Ava has 2 clashes.']]);
});

it('does not announce a neutral notice', () => {
  render(<Notice variant="neutral">No summer dates yet.</Notice>);

  expect(announceMessage).not.toHaveBeenCalled();
});
