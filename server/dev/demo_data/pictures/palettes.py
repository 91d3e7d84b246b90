"""Color schemes. All pictures of one property share a palette."""

from dataclasses import dataclass

WHITE = "#FFFDF8"
CHARCOAL = "#2B303B"
BRASS = "#D2A24C"
STONE = "#E6DCCB"
TERRACOTTA = "#C9744F"
LAMPLIGHT = "#FFE3A3"
SHADOW = "#1F24401F"
HIGHLIGHT = "#FFFFFF38"


@dataclass(frozen=True)
class Palette:
    sky: str
    horizon: str
    lawn: str
    foliage: str
    facade: str
    roof: str
    glass: str
    accent: str
    wall: str
    fabric: str
    wood: str


def mix_colors(base: str, other: str, ratio: float) -> str:
    """Return the `#RRGGBB` color at `ratio` (0 to 1) between `base` and `other`."""
    channel_pairs = zip(bytes.fromhex(base[1:]), bytes.fromhex(other[1:]), strict=True)
    return "#" + bytes(round(start + (end - start) * ratio) for start, end in channel_pairs).hex()


def lighten_color(color: str, ratio: float) -> str:
    return mix_colors(color, WHITE, ratio)


def darken_color(color: str, ratio: float) -> str:
    return mix_colors(color, "#161A2E", ratio)


MORNING = Palette(
    sky="#86C5EA",
    horizon="#FDF0D9",
    lawn="#93BF73",
    foliage="#3F8562",
    facade="#6F97A8",
    roof="#39465A",
    glass="#CBE6F0",
    accent="#F0B23F",
    wall="#F2EADD",
    fabric="#4F7F94",
    wood="#C8986A",
)
DUSK = Palette(
    sky="#3C4A8C",
    horizon="#FBB58B",
    lawn="#46735F",
    foliage="#28584E",
    facade="#F4EADF",
    roof="#2F3247",
    glass="#FFD488",
    accent="#E2894F",
    wall="#3E5A5C",
    fabric="#D9C7AE",
    wood="#AE774D",
)
PEACH = Palette(
    sky="#F5B9A0",
    horizon="#FFF0D6",
    lawn="#A5B86F",
    foliage="#557F58",
    facade="#C4674C",
    roof="#4A3D4A",
    glass="#47627A",
    accent="#2F6B68",
    wall="#F3DCCB",
    fabric="#C96F4F",
    wood="#CFA478",
)
NOON = Palette(
    sky="#5DB2E8",
    horizon="#E4F5F8",
    lawn="#8CC47C",
    foliage="#37876A",
    facade="#F7F0E4",
    roof="#36465E",
    glass="#5C8FB3",
    accent="#EE8462",
    wall="#DDE8EC",
    fabric="#33507A",
    wood="#D7B088",
)
MINT = Palette(
    sky="#A5DAD8",
    horizon="#FAF5E0",
    lawn="#A6C66F",
    foliage="#3B7D57",
    facade="#F0D9BC",
    roof="#24564B",
    glass="#9EC6CF",
    accent="#DD6B4D",
    wall="#D6E0CE",
    fabric="#DDA53F",
    wood="#B98A5E",
)
