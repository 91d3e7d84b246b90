from io import BytesIO

from PIL import Image


def encode_image(image, image_format="JPEG", **save_options):
    output = BytesIO()
    image.save(output, image_format, **save_options)
    return output.getvalue()


def create_jpeg(size=(64, 48), color="teal", **save_options):
    return encode_image(Image.new("RGB", size, color), **save_options)


def build_photo_files(content=None):
    return {"file": ("photo.jpg", create_jpeg() if content is None else content, "image/jpeg")}


def post_photo(client, property_id, content=None, photo_id=None):
    """Upload content, or a small JPEG, and return the response."""
    form = {"id": str(photo_id)} if photo_id else {}
    path = f"/properties/{property_id}/photos"
    return client.post(path, files=build_photo_files(content), data=form)


def upload_photo(client, property_id, content=None, photo_id=None):
    """Like post_photo, but require success and return the photo's JSON."""
    response = post_photo(client, property_id, content, photo_id)
    assert response.status_code == 201, response.text
    return response.json()


def upload_agent_photo(client, content=None):
    """Return the updated agent's JSON."""
    response = client.post("/agent/photo", files=build_photo_files(content))
    assert response.status_code == 200, response.text
    return response.json()


def list_stored_files(media_directory):
    return {path.name for path in media_directory.iterdir()}
