const readBlobAsBase64 = blob =>
  new Promise((resolve, reject) => {
    const fileReader = new FileReader();
    fileReader.onload = () => resolve(fileReader.result.split(',')[1] ?? '');
    fileReader.onerror = () => reject(fileReader.error);
    fileReader.readAsDataURL(blob);
  });

const createSourceFile = file => ({
  name: file.name,
  size: file.size,
  mimeType: file.type || null,
  readBase64: maxBytes => readBlobAsBase64(file.slice(0, maxBytes)),
  release: async () => {},
});

/** Opens the browser's file chooser. Resolves to a SourceFile, or to null when cancelled. */
export const pickBrowserFile = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    const finishPicking = () => {
      const [file] = input.files;
      input.remove();
      resolve(file ? createSourceFile(file) : null);
    };
    Object.assign(input, { type: 'file', accept: '.txt,.md', hidden: true });
    input.addEventListener('change', finishPicking);
    input.addEventListener('cancel', finishPicking);
    document.body.append(input);
    input.click();
  });
