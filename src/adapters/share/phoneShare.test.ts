import { Platform } from 'react-native';
import Share from 'react-native-share';
import { phoneShare } from './phoneShare';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test('shares a file by URI and names the chosen app', async () => {
  jest.mocked(Share.open).mockResolvedValue({ success: true, message: 'com.iwilab.KakaoTalk.Share' });

  const result = await phoneShare.shareFile(
    { uri: 'file:///a.pdf', name: 'a.pdf', mimeType: 'application/pdf' },
    '서류',
  );

  expect(result).toEqual({ status: 'shared', target: 'com.iwilab.KakaoTalk.Share' });
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'file:///a.pdf', type: 'application/pdf', failOnCancel: false }),
  );
});

test.each([
  ['ios', 'cancelled'],
  ['android', 'unconfirmed'],
])('on %s an unsuccessful result means %s', async (platform, status) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(Share.open).mockResolvedValue({ success: false, dismissedAction: true, message: 'CANCELED' });

  expect(await phoneShare.shareText('code')).toEqual({ status });
});
