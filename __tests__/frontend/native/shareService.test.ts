import { Share } from 'react-native';
import { shareService } from '../../../src/services/native/shareService';

const CONTENT = { title: 'Our summer', message: 'Week 1: Robotics' };

describe('shareService', () => {
  it('passes the title as the email subject', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await shareService.shareText(CONTENT);

    expect(Share.share).toHaveBeenCalledWith(CONTENT, {
      subject: 'Our summer',
      dialogTitle: 'Our summer',
    });
  });

  it('resolves when the parent dismisses the sheet', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

    await expect(shareService.shareText(CONTENT)).resolves.toBeUndefined();
  });

  it('rejects when the sheet cannot open', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('Failed to open share dialog'));

    await expect(shareService.shareText(CONTENT)).rejects.toThrow('Failed to open share dialog');
  });
});
