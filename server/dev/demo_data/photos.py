"""Draws the demo pictures and stores them as an upload would."""

import asyncio
from collections.abc import Callable

from dev.demo_data.pictures.canvas import Canvas
from dev.demo_data.pictures.houses import draw_family_house, draw_villa
from dev.demo_data.pictures.landscape import draw_plot
from dev.demo_data.pictures.palettes import DUSK, MINT, MORNING, NOON, PEACH, Palette
from dev.demo_data.pictures.portrait import draw_portrait
from dev.demo_data.pictures.rooms import draw_bedroom, draw_kitchen, draw_living_room
from dev.demo_data.pictures.streets import draw_apartment_building, draw_shop, draw_townhouses
from doorfolio.media.rendering import run_in_render_thread
from doorfolio.models import Photo
from doorfolio.photos.encoding import EncodedPhoto, encode_photo
from doorfolio.photos.files import write_photo_files
from doorfolio.storage import MediaStorage

Scene = Callable[[Canvas, Palette], None]

SCENES_BY_PROPERTY: dict[str, tuple[Palette, list[Scene]]] = {
    "family_house": (MORNING, [draw_family_house, draw_living_room, draw_kitchen, draw_bedroom]),
    "villa": (DUSK, [draw_villa, draw_living_room, draw_kitchen, draw_bedroom]),
    "loft": (MINT, [draw_living_room, draw_kitchen, draw_bedroom]),
    "townhouse": (PEACH, [draw_townhouses, draw_living_room, draw_bedroom]),
    "shop": (MINT, [draw_shop]),
    "plot": (MINT, [draw_plot]),
    "apartment": (NOON, [draw_apartment_building, draw_living_room]),
    "studio": (NOON, [draw_bedroom]),
}


async def store_property_photos(storage: MediaStorage, property_key: str) -> list[Photo]:
    palette, scenes = SCENES_BY_PROPERTY[property_key]
    photos = await asyncio.gather(*(_store_picture(storage, scene, palette) for scene in scenes))
    return [
        Photo(storage_key=photo.storage_key, width=photo.width, height=photo.height, order=index)
        for index, photo in enumerate(photos)
    ]


async def store_agent_photo(storage: MediaStorage) -> str:
    """Return the storage key of the portrait."""
    return (await _store_picture(storage, draw_portrait, MORNING)).storage_key


async def _store_picture(storage: MediaStorage, scene: Scene, palette: Palette) -> EncodedPhoto:
    photo = await run_in_render_thread(lambda: _render_picture(scene, palette))
    await write_photo_files(storage, photo)
    return photo


def _render_picture(draw_scene: Scene, palette: Palette) -> EncodedPhoto:
    canvas = Canvas()
    draw_scene(canvas, palette)
    return encode_photo(canvas.render_image())
