import { Share } from 'react-native';
import { deviceShareSheet } from '../../src/services/device/deviceShareSheet';

it('passes text as the message, which both platforms share', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await deviceShareSheet.shareText('terraquill://generate');
  expect(share).toHaveBeenCalledWith({ message: 'terraquill://generate' });
});
