import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { describeError } from '../../i18n/describeError.js';
import { Button } from './Button.jsx';
import { TextField } from './TextField.jsx';

/**
 * One text field and its submit button. Validation and submit errors appear under the field.
 * @param {object} props
 * @param {import('zod').ZodType} props.schema Validates the text. Its messages are i18n keys.
 * @param {(value: unknown) => Promise<unknown>} props.onSubmit Receives the parsed value.
 * @param {object} props.button The props of the submit Button.
 */
export function SingleFieldForm({ schema, defaultValue = '', onSubmit, button, ...fieldProps }) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { value: defaultValue },
    resolver: zodResolver(z.object({ value: schema })),
  });
  const { field, fieldState } = useController({ control, name: 'value' });
  const { error: fieldError } = fieldState;

  const submitForm = handleSubmit(({ value }) =>
    onSubmit(value).catch((error) =>
      setError('value', { type: 'submit', message: describeError(t, error) }),
    ),
  );

  return (
    <>
      <TextField
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={formState.isSubmitting ? undefined : submitForm}
        error={fieldError?.type === 'submit' ? fieldError.message : t(fieldError?.message)}
        {...fieldProps}
      />
      <Button isLoading={formState.isSubmitting} onPress={submitForm} {...button} />
    </>
  );
}
