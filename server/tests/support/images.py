from io import BytesIO

from PIL import Image


def build_image(image_format="JPEG", *, size=(400, 300), mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


def build_photo_upload(content=None):
    """Build httpx's `files` argument."""
    return {"file": ("photo.jpg", build_image() if content is None else content, "image/jpeg")}


async def fetch_image(client, photo_url, **params):
    return Image.open(BytesIO((await client.get(photo_url, params=params)).content))


def upload_photo(member_client):
    return member_client.put("/me/photo", files=build_photo_upload())
