// Resizes images on a canvas. Like the native module, it applies EXIF rotation and drops metadata.
import { getResizeTarget } from '@/domain/files';

const cacheDirectoryName = 'ImageManipulator';

export function createPreviewImageProcessor(fileStore) {
  return {
    cacheDirectoryName,

    async createResizedCopy(sourceUri, { maxSide, format, quality }) {
      const bitmap = await createImageBitmap(await fileStore.readBlob(sourceUri));
      const target = getResizeTarget(bitmap, maxSide) ?? bitmap;
      const aspectRatio = bitmap.width / bitmap.height;
      const canvas = new OffscreenCanvas(
        target.width ?? Math.round(target.height * aspectRatio),
        target.height ?? Math.round(target.width / aspectRatio),
      );
      const canvasContext = canvas.getContext('2d');
      canvasContext.imageSmoothingQuality = 'high';
      canvasContext.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
      bitmap.close();

      const uri = `${fileStore.cacheDirectoryUri}/${cacheDirectoryName}/${crypto.randomUUID()}.${format}`;
      await fileStore.writeBlob(
        uri,
        await canvas.convertToBlob({ type: `image/${format}`, quality }),
      );
      return uri;
    },
  };
}
