import { render, screen } from '@testing-library/react-native';
import { Dimensions, Text } from 'react-native';
import { FieldRow } from './FieldRow';

afterEach(() => jest.restoreAllMocks());

test.each([
  { fontScale: 1, direction: 'row' },
  { fontScale: 1.3, direction: undefined },
])('at fontScale $fontScale, flexDirection is $direction', ({ fontScale, direction }) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 360, height: 640, scale: 2, fontScale });

  render(
    <FieldRow>
      <Text>Start</Text>
      <Text>End</Text>
    </FieldRow>,
  );

  expect(screen.root.props.style.flexDirection).toBe(direction);
});
