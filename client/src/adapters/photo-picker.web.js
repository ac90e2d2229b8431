/** Opens the browser's file dialog, limited to formats that the server decodes. */
export function createPhotoPicker() {
  return {
    /** Resolves to a value for `FormData.append`, or to null when the user cancels. */
    pickPhoto: () =>
      new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        // Without HEIC in this list, Safari converts an iPhone photo to JPEG.
        input.accept = 'image/jpeg,image/png,image/webp';
        input.addEventListener('change', () => resolve(input.files[0] ?? null));
        input.addEventListener('cancel', () => resolve(null));
        input.click();
      }),
  };
}
