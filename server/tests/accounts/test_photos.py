import struct
from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms

from tests.support.images import encode_image, upload_photo
from tests.support.server import get_error
from walkie import limits
from walkie.services.images import PhotoTooLargeError, UnsupportedPhotoError, create_profile_photo

# How a camera stores an upright scene under each EXIF orientation.
STORED_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def convert_photo(content):
    return Image.open(BytesIO(create_profile_photo(content)))


def resize_jpeg_header(content, width, height):
    """Return a 64 x 64 JPEG that declares another size. The decoder fills in the missing rows."""
    return content.replace(struct.pack(">BHH", 8, 64, 64), struct.pack(">BHH", 8, height, width), 1)


@pytest.mark.parametrize(("orientation", "transposition"), STORED_TRANSPOSITIONS.items())
def test_photo_is_upright_for_every_orientation(orientation, transposition):
    scene = Image.new("RGB", (80, 80), "black")
    scene.paste("white", (0, 0, 60, 20))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    photo = convert_photo(encode_image(scene.transpose(transposition), exif=exif)).convert("L")

    assert min(photo.getpixel((10, 10)), photo.getpixel((50, 10))) > 200


def test_metadata_is_stripped():
    exif = Image.Exif()
    exif[ExifTags.Base.Model] = "private-model"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (51.0, 30.0, 0.0)
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    photo = convert_photo(encode_image(exif=exif, comment="private", xmp=b"<private/>", icc_profile=profile))

    assert [marker for marker, _ in photo.applist] == ["APP0"]


def test_twelve_megapixel_multi_picture_file_is_resized():
    content = encode_image(
        Image.new("RGB", (4032, 3024)), "MPO", save_all=True, append_images=[Image.new("RGB", (64, 48))]
    )

    assert convert_photo(content).size == (512, 512)


def test_file_of_a_200_megapixel_camera_is_resized():
    assert convert_photo(resize_jpeg_header(encode_image(), 16320, 12240)).size == (512, 512)


def test_progressive_file_with_too_many_pixels_is_refused():
    with pytest.raises(PhotoTooLargeError):
        create_profile_photo(resize_jpeg_header(encode_image(progressive=True), 16320, 12240))


@pytest.mark.filterwarnings("ignore::UserWarning")
@pytest.mark.parametrize("field_type", range(1, 13))
def test_metadata_tag_of_the_wrong_type_is_ignored(field_type):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.ResolutionUnit] = 2
    tag_id = struct.pack(">H", ExifTags.Base.ResolutionUnit)
    damaged_exif = exif.tobytes().replace(tag_id + b"\x00\x03", tag_id + struct.pack(">H", field_type))

    assert convert_photo(encode_image(exif=damaged_exif)).size == (64, 64)


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "CMYK"), ("JPEG", "L"), ("PNG", "RGBA"), ("WEBP", "RGB"), ("AVIF", "RGB"), ("GIF", "P")],
)
def test_accepted_format_becomes_a_square_jpeg(image_format, mode):
    photo = convert_photo(encode_image(Image.new(mode, (90, 60)), image_format))

    assert (photo.format, photo.size) == ("JPEG", (60, 60))


def test_damaged_colour_profile_is_ignored():
    assert convert_photo(encode_image(icc_profile=b"damaged")).size == (64, 64)


def test_small_file_with_too_many_pixels_is_refused():
    with pytest.raises(PhotoTooLargeError):
        create_profile_photo(encode_image(Image.new("1", (8000, 8000)), "PNG"))


@pytest.mark.filterwarnings("ignore::UserWarning", "ignore::PIL.Image.DecompressionBombWarning")
@settings(derandomize=True, deadline=None, max_examples=150)
@given(
    st.sampled_from(["JPEG", "PNG", "WEBP", "GIF"]), st.integers(0, 700), st.binary(min_size=1, max_size=4)
)
def test_damaged_file_gives_a_photo_or_a_domain_error(image_format, index, damage):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = bytearray(encode_image(image_format=image_format, exif=exif))
    index %= len(content)
    content[index : index + len(damage)] = damage

    try:
        photo = convert_photo(bytes(content))
    except (UnsupportedPhotoError, PhotoTooLargeError):
        return
    assert photo.format == "JPEG"


async def test_colleague_fetches_the_photo_from_the_member_list(team):
    await upload_photo(team.member)
    members = await team.owner.list_items(f"/orgs/{team.org_id}/members")
    [photo_url] = [member["photoUrl"] for member in members if member["photoUrl"]]

    response = await team.owner.get(photo_url)

    assert (response.headers["Content-Type"], Image.open(BytesIO(response.content)).size) == (
        "image/jpeg",
        (64, 64),
    )


async def test_new_photo_has_a_new_url(team):
    first, second = await upload_photo(team.member), await upload_photo(team.member)

    assert first.json()["photoUrl"] != second.json()["photoUrl"]


@pytest.mark.parametrize("content", [b"plain text", b"<svg xmlns='http://www.w3.org/2000/svg'/>"])
async def test_non_image_is_refused_and_keeps_the_previous_photo(team, content):
    photo_url = (await upload_photo(team.member)).json()["photoUrl"]

    assert get_error(await upload_photo(team.member, content)) == (415, "photo_unsupported")
    assert (await team.member.get(photo_url)).status_code == 200


@pytest.mark.parametrize(("excess_bytes", "code"), [(1, "photo_too_large"), (2_000_000, "request_too_large")])
async def test_oversized_file_is_refused(team, excess_bytes, code):
    response = await upload_photo(team.member, bytes(limits.PHOTO_MAX_BYTES + excess_bytes))

    assert get_error(response) == (413, code)


async def test_deleted_photo_is_no_longer_served(team):
    photo_url = (await upload_photo(team.member)).json()["photoUrl"]

    assert (await team.member.delete("/me/photo")).json()["photoUrl"] is None
    assert (await team.member.get(photo_url)).status_code == 404
