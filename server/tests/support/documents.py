from dataclasses import dataclass

from PIL import Image
from pypdfium2 import PdfDocument


@dataclass(frozen=True)
class RenderedPdf:
    page_sizes: list[tuple[int, int]]
    # Of the first page, with whitespace collapsed to single spaces.
    text: str
    image: Image.Image


def download_pdf(client, path):
    response = client.get(path)
    assert response.headers["content-type"] == "application/pdf", response.text
    with PdfDocument(response.content) as document:
        return RenderedPdf(
            page_sizes=[tuple(map(round, page.get_size())) for page in document],
            text=" ".join(document[0].get_textpage().get_text_bounded().split()),
            image=document[0].render(scale=2).to_pil().convert("RGB"),
        )
