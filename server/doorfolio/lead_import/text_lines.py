from io import BytesIO, TextIOWrapper
from typing import TextIO


def open_text(text: str) -> TextIO:
    """Return a stream with universal newlines. StringIO would take four bytes per character."""
    return TextIOWrapper(BytesIO(text.encode()), encoding="utf-8")
