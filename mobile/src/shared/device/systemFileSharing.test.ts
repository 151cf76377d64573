import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { systemFileSharing } from './systemFileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const planFile = {
  fileName: 'EGLLLFPG.pln',
  mimeType: 'application/octet-stream',
  content: 'N51°',
};

beforeEach(() => jest.clearAllMocks());

describe('systemFileSharing', () => {
  it('shares the latest content under the file name and type', async () => {
    await systemFileSharing.shareFile({ ...planFile, content: 'An earlier, longer export' });
    await systemFileSharing.shareFile(planFile);

    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    const sharedFile = new File(uri);
    expect({ fileName: sharedFile.name, mimeType, content: await sharedFile.text() }).toEqual(
      planFile,
    );
  });

  it('opens no share sheet when the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('No space left');
    });
    await expect(systemFileSharing.shareFile(planFile)).rejects.toThrow('No space left');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});
