import io

from PIL import Image


def encode_image(size=(400, 300), color="red", image_format="JPEG", mode="RGB", **options):
    output = io.BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()
