// File names, URIs and image dimensions.

const MAX_FILE_NAME_CHARACTER_COUNT = 60;

export function joinUri(directoryUri, fileName) {
  return `${directoryUri}/${encodeURIComponent(fileName)}`;
}

/** Replaces path separators and the characters that Windows, Android or a URI would reject. */
export function buildFileName(title, extension) {
  // 60 characters of four bytes each stay within the 255-byte file name limit.
  const baseName = [...title]
    .slice(0, MAX_FILE_NAME_CHARACTER_COUNT)
    .join('')
    .replace(/[\0-\x1F\\/:*?"<>|#%^[\]{}`]|^\.+/g, '_');
  return `${baseName}.${extension}`;
}

/** Images are JPEG, except for the logo, which is PNG to keep its transparency. */
export function getImageFormat(path) {
  return path.endsWith('.png') ? 'png' : 'jpeg';
}

/**
 * Returns the longer side reduced to maxSide, or null if the image already fits.
 * The shorter side is set only where scaling it could round it down to 0 px.
 */
export function getResizeTarget({ width, height }, maxSide) {
  const scale = maxSide / Math.max(width, height);
  if (scale >= 1) return null;
  const [longerSide, shorterSide] = width >= height ? ['width', 'height'] : ['height', 'width'];
  const isThin = Math.min(width, height) * scale < 2;
  return isThin ? { [longerSide]: maxSide, [shorterSide]: 1 } : { [longerSide]: maxSide };
}
