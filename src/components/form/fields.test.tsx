import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { Text } from 'react-native';
import { renderScreen } from '@dev/jest/renderScreen';
import { CapacityField } from './CapacityField';
import { DateField } from './DateField';
import { KindSelector } from './KindSelector';
import { NumberStepper } from './NumberStepper';
import { TextField } from './TextField';
import { TimeRangeField } from './TimeRangeField';

type BoundProps = { control: Control<{ value: unknown }>; name: 'value'; label: string };

function renderField(initialValue: unknown, createField: (props: BoundProps) => ReactElement) {
  function TestForm() {
    const { control } = useForm<{ value: unknown }>({ defaultValues: { value: initialValue } });
    const value = useWatch({ control, name: 'value' });
    return (
      <>
        {createField({ control, name: 'value', label: 'Field' })}
        <Text testID="value">{JSON.stringify(value)}</Text>
      </>
    );
  }
  return renderScreen(TestForm);
}

function getValue(): unknown {
  return JSON.parse(screen.getByTestId('value', { includeHiddenElements: true }).props.children);
}

async function enterTextAndBlur(text: string) {
  await fireEventAsync.changeText(screen.getByLabelText('Field'), text);
  await fireEventAsync(screen.getByLabelText('Field'), 'blur');
}

test('groups the digits of an amount as it is typed', async () => {
  await renderField('', (props) => <TextField {...props} type="won" />);

  fireEvent.changeText(screen.getByLabelText('Field'), '750000');

  expect(getValue()).toBe('750,000');
});

test('leaves Hangul untouched while it is being composed', async () => {
  await renderField('', (props) => <TextField {...props} maxLength={3} />);

  fireEvent.changeText(screen.getByLabelText('Field'), ' 세진 거ㄴ ');

  expect(screen.getByLabelText('Field')).toHaveDisplayValue(' 세진 거ㄴ ', { normalizer: (text) => text });
  expect(screen.getByLabelText('Field')).not.toHaveProp('maxLength');
});

test('trims text on blur', async () => {
  await renderField('', (props) => <TextField {...props} />);

  await enterTextAndBlur(' 세진 건설 ');

  expect(getValue()).toBe('세진 건설');
});

test('does not trim a password', async () => {
  await renderField('', (props) => <TextField {...props} type="password" />);

  await enterTextAndBlur(' secret ');

  expect(getValue()).toBe(' secret ');
});

describe('a text field with a maxLength', () => {
  const TOO_LONG_MESSAGE = 'Use at most 4 characters.';

  beforeEach(() => renderField('', (props) => <TextField {...props} maxLength={4} />));

  test('shows no error before blur', () => {
    fireEvent.changeText(screen.getByLabelText('Field'), '세진건설ㄱ');

    expect(screen.queryByText(TOO_LONG_MESSAGE)).not.toBeOnTheScreen();
  });

  test('shows no error for text at the limit', async () => {
    await enterTextAndBlur('세진건설 ');

    expect(screen.queryByText(TOO_LONG_MESSAGE)).not.toBeOnTheScreen();
  });

  test('shows the error beside the whole text on blur', async () => {
    await enterTextAndBlur('세진건설기계');

    expect(screen.getByHintText(TOO_LONG_MESSAGE)).toHaveDisplayValue('세진건설기계');
  });

  test('clears the error as soon as the text fits', async () => {
    await enterTextAndBlur('세진건설기계');

    fireEvent.changeText(screen.getByLabelText('Field'), '세진건설');

    expect(screen.queryByText(TOO_LONG_MESSAGE)).not.toBeOnTheScreen();
  });
});

test('reveals a password on request', async () => {
  await renderField('secret', (props) => <TextField {...props} type="password" />);

  fireEvent.press(screen.getByLabelText('Show password'));

  expect(screen.getByLabelText('Field')).toHaveProp('secureTextEntry', false);
});

test('takes a typed tonnage that is not one of the classes', async () => {
  await renderField(null, (props) => <CapacityField {...props} kind="crane" />);

  fireEvent.press(screen.getByLabelText('Field'));
  fireEvent.changeText(screen.getByLabelText('Other tonnage (t)'), '7.5');
  fireEvent.press(screen.getByText('Apply'));

  expect(getValue()).toBe(7.5);
});

test('clears an optional date', async () => {
  await renderField('2027-06-14', (props) => <DateField {...props} optional />);

  fireEvent.press(screen.getByLabelText(/^Clear/));

  expect(getValue()).toBe('');
});

test('changes one end of a time range', async () => {
  await renderField('08:00-17:00', (props) => <TimeRangeField {...props} />);

  fireEvent.press(screen.getByLabelText('Field'));
  fireEvent.press(screen.getByLabelText('End time'));
  fireEvent(screen.getByTestId('date-time-picker', { includeHiddenElements: true }), 'confirm', '19:30');

  expect(getValue()).toBe('08:00-19:30');
});

test('stops a stepper at its maximum', async () => {
  await renderField(11.5, (props) => <NumberStepper {...props} min={0} max={12} unit="h" />);

  fireEvent.press(screen.getByLabelText('Increase Field'));

  expect(getValue()).toBe(12);
});

test('adds and removes kinds in a multiple choice', async () => {
  await renderField(['crane'], (props) => <KindSelector {...props} multiple />);

  fireEvent.press(screen.getByText('Forklift'));
  fireEvent.press(screen.getByText('Crane'));

  expect(getValue()).toEqual(['forklift']);
});
