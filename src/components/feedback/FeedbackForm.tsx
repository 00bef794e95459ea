import type { ReactElement } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { feedbackFormSchema } from '@sunweeks/domain/feedbackForm';
import type { FeedbackFields } from '@sunweeks/domain/pendingWrite';
import type { FeedbackKind } from '@sunweeks/domain/userDocuments';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useTextFieldProps } from '../../hooks/useTextFieldProps';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FormLayout } from '../common/FormLayout';
import { TextField } from '../common/TextField';
import { PickerField, type PickerOption } from '../form/PickerField';
import { PrivacyNote } from '../form/PrivacyNote';
import { DescriptionRow } from '../settings/DescriptionRow';
import { MessageField } from './MessageField';

const EMPTY_TEXT_FIELDS = { message: '', camp_name: '', camp_town: '' };

const KIND_OPTIONS: PickerOption<FeedbackKind>[] = [
  { value: 'feedback', label: 'Feedback' },
  { value: 'idea', label: 'Idea' },
  { value: 'camp_suggestion', label: 'Camp suggestion' },
];

const FORM_TEXTS = {
  feedback: { title: 'Send feedback', placeholder: "What's working for you, and what isn't?" },
  idea: { title: 'Share an idea', placeholder: 'What would make planning easier?' },
  camp_suggestion: { title: 'Suggest a camp', placeholder: 'A website helps us find it.' },
  report: { title: 'Report a problem', placeholder: 'Wrong dates, an old price, a broken link…' },
};

interface FeedbackFormProps {
  initialKind: FeedbackKind;
  /** Makes this a report about that camp, whose kind cannot be changed. */
  reportedCampName?: string;
  onSubmit: (fields: FeedbackFields) => void;
}

export function FeedbackForm({
  initialKind,
  reportedCampName,
  onSubmit,
}: FeedbackFormProps): ReactElement {
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(feedbackFormSchema),
    defaultValues: { kind: initialKind, ...EMPTY_TEXT_FIELDS },
  });
  const { field: kindField } = useController({ control, name: 'kind' });
  const campNameProps = useTextFieldProps(control, 'camp_name');
  const campTownProps = useTextFieldProps(control, 'camp_town');
  const messageProps = useTextFieldProps(control, 'message');
  useDiscardConfirmation(
    [campNameProps, campTownProps, messageProps].some(({ value }) => value.trim() !== ''),
  );

  const isReport = reportedCampName !== undefined;
  const isSuggestion = kindField.value === 'camp_suggestion';
  const { title, placeholder } = FORM_TEXTS[isReport ? 'report' : kindField.value];

  return (
    <FormLayout
      title={title}
      footer={
        <Button label="Send" isBusy={formState.isSubmitting} onPress={handleSubmit(onSubmit)} />
      }
    >
      {isReport ? (
        <Card>
          <DescriptionRow
            icon="flag-outline"
            title={reportedCampName}
            description="Tell us what's wrong with this listing."
          />
        </Card>
      ) : (
        <PickerField
          label="Type"
          options={KIND_OPTIONS}
          value={kindField.value}
          onChange={kindField.onChange}
        />
      )}
      {isSuggestion && (
        <>
          <TextField
            label="Camp name"
            autoCapitalize="words"
            autoComplete="off"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('camp_town')}
            {...campNameProps}
          />
          <TextField
            label="Town (optional)"
            autoCapitalize="words"
            textContentType="addressCity"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('message')}
            {...campTownProps}
          />
        </>
      )}
      <MessageField
        label={isSuggestion ? 'Message (optional)' : 'Message'}
        placeholder={placeholder}
        {...messageProps}
      />
      <PrivacyNote>Please leave out health details about your children.</PrivacyNote>
    </FormLayout>
  );
}
