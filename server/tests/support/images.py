from io import BytesIO

from PIL import Image


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (64, 64), "teal")).save(output, image_format, **options)
    return output.getvalue()


async def upload_photo(account, content=None):
    return await account.put("/me/photo", files={"file": ("photo.jpg", content or encode_image())})
