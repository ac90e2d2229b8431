import { ApiError } from '~/api/api-error';

/** Twice the size that the server keeps. */
const MAX_SHORT_EDGE_PX = 1024;
const JPEG_QUALITY = 0.9;

function chooseFile() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    // Windows and Linux may have no media type for HEIC.
    input.accept = 'image/*,.heic,.heif';
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Only Safari decodes HEIC itself. The decoder is 3 MB, so it loads on demand. */
async function decodeHeic(file) {
  const { heicTo } = await import('heic-to/csp');
  return heicTo({ blob: file, type: 'bitmap' }).catch((error) => {
    throw new ApiError({ code: 'photo_unsupported', message: `file is not a decodable image: ${error}` });
  });
}

/** Returns `file` as a small, upright sRGB JPEG, so that no camera file is too large to upload. */
async function shrinkPhoto(file) {
  const bitmap = await createImageBitmap(file).catch(() => decodeHeic(file));
  const scale = Math.min(1, MAX_SHORT_EDGE_PX / Math.min(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.round(bitmap.width * scale), Math.round(bitmap.height * scale));
  const context = canvas.getContext('2d');
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

/** Opens the browser's file dialog. */
export function createPhotoPicker() {
  return {
    /** Resolves to a value for `FormData.append`, or to null when the user cancels. */
    async pickPhoto() {
      const file = await chooseFile();
      return file && shrinkPhoto(file);
    },
  };
}
