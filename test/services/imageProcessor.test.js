import { ImageManipulator } from 'expo-image-manipulator';

import { imageProcessor } from '@/services/imageProcessor';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));

const OPTIONS = { maxSide: 1600, format: 'jpeg', quality: 0.7 };

function mockDecodedImage(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'saved' })),
  };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

test('resizes by the longer side of the decoded image only', async () => {
  const { context } = mockDecodedImage(3000, 4000);

  await imageProcessor.createResizedCopy('source', OPTIONS);

  expect(context.resize.mock.calls).toEqual([[{ height: 1600 }]]);
});

test('re-encodes a small image without enlarging it', async () => {
  const { image, context } = mockDecodedImage(12, 8);

  await imageProcessor.createResizedCopy('source', OPTIONS);

  expect(context.resize).not.toHaveBeenCalled();
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

test('releases the context and the image when saving fails', async () => {
  const { image, context } = mockDecodedImage(12, 8);
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(imageProcessor.createResizedCopy('source', OPTIONS)).rejects.toThrow('ENOSPC');

  expect([image.release.mock.calls.length, context.release.mock.calls.length]).toEqual([1, 1]);
});
