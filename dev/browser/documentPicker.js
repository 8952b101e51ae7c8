import { createElement } from './createElement';
import { readBlob } from './files';

/** The `documentPicker` service over the browser's file dialog. */
export function createBrowserDocumentPicker() {
  async function pickFiles() {
    const input = createElement('input', { type: 'file', multiple: true });
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    return [...input.files].map((file) => ({
      name: file.name,
      sizeBytes: file.size,
      readRange: (offset, length) => readBlob(file, offset, length),
      release: async () => {},
    }));
  }

  return { pickFiles };
}
