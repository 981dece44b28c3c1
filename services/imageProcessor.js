// Shrinks and re-encodes images. Saving applies the EXIF rotation and drops all metadata.
import { ImageManipulator } from 'expo-image-manipulator';

import { getResizeTarget } from '@/domain/files';

export const imageProcessor = {
  cacheDirectoryName: 'ImageManipulator',

  /** Writes a copy whose longer side is at most maxSide to the cache, and returns its URI. */
  async createResizedCopy(sourceUri, { maxSide, format, quality }) {
    const context = ImageManipulator.manipulate(sourceUri);
    const renderedImages = [];
    try {
      // The picker's dimensions can ignore rotation, so they are read from the decoded image.
      renderedImages.push(await context.renderAsync());
      const resizeTarget = getResizeTarget(renderedImages[0], maxSide);
      if (resizeTarget) renderedImages.push(await context.resize(resizeTarget).renderAsync());
      const finalImage = renderedImages[renderedImages.length - 1];
      return (await finalImage.saveAsync({ format, compress: quality })).uri;
    } finally {
      renderedImages.forEach((image) => image.release());
      context.release();
    }
  },
};
