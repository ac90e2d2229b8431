"""Turns an uploaded picture into a profile photo."""

import struct
from contextlib import suppress
from io import BytesIO

from PIL import ExifTags, Image, ImageCms, ImageOps

from walkie import limits
from walkie.errors import DomainError

# The JPEG decoder also reads MPO, the JPEG variant that phone cameras write.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF", "GIF")
JPEG_QUALITY = 85
# ImageOps.exif_transpose also rewrites the metadata, which fails on a tag of the wrong type.
TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

# Pillow's default refuses the file of a 200-megapixel camera before it can be decoded at a reduced size.
Image.MAX_IMAGE_PIXELS = limits.PHOTO_MAX_PIXELS


class UnsupportedPhotoError(DomainError):
    status_code = 415
    code = "photo_unsupported"


class PhotoTooLargeError(DomainError):
    status_code = 413
    code = "photo_too_large"


def create_profile_photo(content: bytes) -> bytes:
    """Return an upright, square sRGB JPEG without metadata. Blocks, so call it in a thread."""
    if len(content) > limits.PHOTO_MAX_BYTES:
        raise PhotoTooLargeError(f"file must be at most {limits.PHOTO_MAX_BYTES} bytes, got {len(content)}")
    try:
        photo = _decode_square(content)
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError(str(error)) from error
    # Pillow reports damaged files with any of these.
    except (OSError, SyntaxError, ValueError, RuntimeError, struct.error) as error:
        raise UnsupportedPhotoError(
            f"file must be an intact image in {', '.join(ACCEPTED_FORMATS)}"
        ) from error
    output = BytesIO()
    photo.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _decode_square(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        full_pixel_count = source.width * source.height
        # Decodes a JPEG at down to an eighth of its width, which keeps camera files cheap.
        source.draft("RGB", (limits.PHOTO_SIZE_PX, limits.PHOTO_SIZE_PX))
        # The decoder holds every coefficient of a progressive JPEG, whatever the output size.
        pixel_count = full_pixel_count if source.info.get("progressive") else source.width * source.height
        if pixel_count > limits.PHOTO_MAX_DECODED_PIXELS:
            raise PhotoTooLargeError(
                f"image must have at most {limits.PHOTO_MAX_DECODED_PIXELS} pixels, got {pixel_count}"
            )
        size_px = min(limits.PHOTO_SIZE_PX, *source.size)
        square = ImageOps.fit(source.convert("RGBA"), (size_px, size_px), Image.Resampling.LANCZOS)
        transposition = TRANSPOSITION_BY_ORIENTATION.get(source.getexif().get(ExifTags.Base.Orientation, 1))
        color_profile = source.info.get("icc_profile")
    if transposition is not None:
        square = square.transpose(transposition)
    # iPhones use Display P3, which looks dull once its profile is dropped. An unusable profile is ignored.
    if color_profile:
        with suppress(ImageCms.PyCMSError):
            ImageCms.profileToProfile(
                square, BytesIO(color_profile), ImageCms.createProfile("sRGB"), inPlace=True
            )
    # A new image inherits no metadata.
    photo = Image.new("RGB", square.size, "white")
    photo.paste(square, mask=square)
    return photo
