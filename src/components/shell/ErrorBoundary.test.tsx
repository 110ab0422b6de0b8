import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from './ErrorBoundary';

function renderFailingTree() {
  const Content = jest.fn().mockImplementation(() => {
    throw new Error('Rendering failed');
  });
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  return Content;
}

afterEach(() => jest.restoreAllMocks());

test('replaces a tree that throws with an explanation', () => {
  renderFailingTree();

  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
});

test('mounts the tree again on restart', () => {
  renderFailingTree().mockReturnValue(<Text>Home</Text>);

  fireEvent.press(screen.getByText('Start again'));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
