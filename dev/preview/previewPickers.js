// The photo and document pickers, on the browser's file chooser.

const cacheDirectoryName = 'ImagePicker';

function chooseFiles(inputProperties) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      ...inputProperties,
    });
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export function createPreviewPickers(fileStore) {
  /** Copies the chosen files into the cache, as the native pickers do. */
  async function pickFiles(inputProperties) {
    const files = await chooseFiles(inputProperties);
    return Promise.all(
      files.map(async (file) => {
        const uri = `${fileStore.cacheDirectoryUri}/${cacheDirectoryName}/${crypto.randomUUID()}`;
        await fileStore.writeBlob(uri, file);
        return uri;
      }),
    );
  }

  return {
    photoPicker: {
      cacheDirectoryName,
      isLibraryDenied: async () => false,
      requestCameraPermission: async () => true,
      openSystemSettings: async () => {},
      pickPhotos: (maxPhotoCount) => pickFiles({ accept: 'image/*', multiple: maxPhotoCount > 1 }),
      takePhoto: () => pickFiles({ accept: 'image/*', capture: 'environment' }),
      getPendingPhotos: async () => [],
    },
    documentPicker: {
      async pickFile() {
        const [uri] = await pickFiles({});
        return uri ? { uri, isTemporaryCopy: true } : null;
      },
      pickDirectory: async () => 'downloads',
    },
  };
}
