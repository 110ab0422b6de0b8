import { renderScreen } from '@dev/jest/renderScreen';
import { fireEventAsync, screen, userEvent, within } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { SubmitFooter } from '@/components/form/SubmitFooter';
import { TextField } from '@/components/form/TextField';
import { ApiError } from '@/services/apiError';
import { useFormSubmission } from './useFormSubmission';

async function submitWithFieldError(field: string, name = 'Sejin') {
  const error = new ApiError('validationFailed', { status: 422, fieldErrors: [{ field, code: 'tooLong', limit: 40 }] });
  function CompanyForm() {
    const form = useForm({ defaultValues: { company: { name } } });
    const submission = useFormSubmission(form, () => Promise.reject(error));
    return (
      <>
        <TextField control={form.control} name="company.name" label="Name" />
        <View testID="footer">
          <SubmitFooter label="Save" submission={submission} />
        </View>
      </>
    );
  }
  await renderScreen(CompanyForm);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test("shows the server's error for a nested value at its field", async () => {
  await submitWithFieldError('company.name');

  expect(await screen.findByHintText('Use at most 40 characters.')).toHaveDisplayValue('Sejin');
});

test("shows the server's error for a value that the form lacks at the submit button", async () => {
  await submitWithFieldError('company.address');

  expect(await within(screen.getByTestId('footer')).findByText('Use at most 40 characters.')).toBeOnTheScreen();
});

test("keeps the server's error when a field with trailing white space loses focus", async () => {
  await submitWithFieldError('company.name', 'Sejin ');

  await fireEventAsync(await screen.findByHintText('Use at most 40 characters.'), 'blur');

  expect(screen.getByText('Use at most 40 characters.')).toBeOnTheScreen();
});
