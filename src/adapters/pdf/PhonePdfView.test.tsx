import { render, screen } from '@testing-library/react-native';
import Pdf from 'react-native-pdf';
import { PhonePdfView } from './PhonePdfView';

jest.mock('react-native-pdf', () => () => null);

function renderPdf(props) {
  render(<PhonePdfView uri="file:///a.pdf" onError={jest.fn()} {...props} />);
  return screen.UNSAFE_getByType(Pdf).props;
}

test('opens the local file and does not trust all certificates', () => {
  expect(renderPdf()).toMatchObject({ source: { uri: 'file:///a.pdf' }, trustAllCerts: false });
});

test('reports the page number and count', () => {
  const onPageChange = jest.fn();

  renderPdf({ onPageChange }).onPageChanged(2, 5);

  expect(onPageChange).toHaveBeenCalledWith(2, 5);
});

test('reports a failure that is a plain object as an Error', () => {
  const onError = jest.fn();

  renderPdf({ onError }).onError({ status: 'damaged' });

  expect(onError).toHaveBeenCalledWith(expect.any(Error));
});
