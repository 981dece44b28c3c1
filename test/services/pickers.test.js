import { render } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { datePicker } from '@/services/datePicker';
import { documentPicker } from '@/services/documentPicker';
import { photoPicker } from '@/services/photoPicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ Directory: { pickDirectoryAsync: jest.fn() } }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

describe('photoPicker', () => {
  test('asks for an ordered selection within the limit', async () => {
    await photoPicker.pickPhotos(100);

    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: 100,
      }),
    );
  });

  test('returns no photos on cancel', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoPicker.pickPhotos(100)).toEqual([]);
  });

  test('reports a pick that one unreadable asset rejected', async () => {
    ImagePicker.launchImageLibraryAsync.mockRejectedValue(new Error('Cannot load representation'));

    await expect(photoPicker.pickPhotos(100)).rejects.toMatchObject({ code: 'photoPickFailed' });
  });

  test.each([
    [null, []],
    [{ code: 'ERR_FAILED' }, []],
    [{ assets: [{ uri: 'pending', fileName: null }] }, ['pending']],
  ])('reads the pending result %j', async (result, expectedUris) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await photoPicker.getPendingPhotos()).toEqual(expectedUris);
  });
});

describe('documentPicker', () => {
  test('marks only the copy that iOS makes as temporary', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'picked' }] });

    expect(await documentPicker.pickFile()).toEqual({
      uri: 'picked',
      isTemporaryCopy: Platform.OS === 'ios',
    });
  });

  test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'returns no directory on %s',
    async (code) => {
      Directory.pickDirectoryAsync.mockRejectedValue(
        Object.assign(new Error('Cancelled'), { code }),
      );

      expect(await documentPicker.pickDirectory()).toBeNull();
    },
  );
});

test('datePicker passes on the date, not the event', () => {
  const date = new Date(2027, 0, 10);
  const onChange = jest.fn();
  const { root } = render(<datePicker.Picker date={date} onChange={onChange} />);

  root.props.onValueChange({ nativeEvent: {} }, date);

  expect(onChange).toHaveBeenCalledWith(date);
});
