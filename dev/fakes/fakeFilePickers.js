/** Opens the browser's file chooser. The file gets a `uri`, as it has on a phone. */
function chooseFile(accept) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve(Object.assign(file, { uri: URL.createObjectURL(file) }));
    });
    input.click();
  });
}

export const fakePhotoPicker = {
  pickPhoto: () => chooseFile('image/*'),
  recoverPhoto: async () => null,
};

export const fakeDocumentPicker = { pickDocument: () => chooseFile('') };
