"""Turns an uploaded picture into a profile photo."""

from contextlib import suppress
from io import BytesIO

from PIL import Image, ImageCms, ImageOps

from walkie import limits
from walkie.errors import DomainError

# The JPEG decoder also reads MPO, the JPEG variant that phone cameras write.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF", "GIF")
JPEG_QUALITY = 85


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
    except (OSError, SyntaxError, ValueError, RuntimeError) as error:
        raise UnsupportedPhotoError(
            f"file must be an intact image in {', '.join(ACCEPTED_FORMATS)}"
        ) from error
    output = BytesIO()
    photo.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _decode_square(content: bytes) -> Image.Image:
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        # Decodes a JPEG at down to an eighth of its width, which keeps camera files cheap.
        source.draft("RGB", (limits.PHOTO_SIZE_PX, limits.PHOTO_SIZE_PX))
        if source.width * source.height > limits.PHOTO_MAX_DECODED_PIXELS:
            raise PhotoTooLargeError(
                f"image must have at most {limits.PHOTO_MAX_DECODED_PIXELS} pixels, got {source.size}"
            )
        size_px = min(limits.PHOTO_SIZE_PX, *source.size)
        upright = ImageOps.exif_transpose(source).convert("RGBA")
        square = ImageOps.fit(upright, (size_px, size_px), Image.Resampling.LANCZOS)
        color_profile = source.info.get("icc_profile")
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
