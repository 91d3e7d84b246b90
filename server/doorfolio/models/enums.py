"""Closed value sets. The class names are also the names of the app's generated types."""

from enum import StrEnum


class Language(StrEnum):
    ENGLISH = "en"
    PORTUGUESE = "pt-BR"
    SPANISH = "es"


class ThemeMode(StrEnum):
    LIGHT = "light"
    DARK = "dark"


class PlanTier(StrEnum):
    FREE = "free"
    PREMIUM = "premium"


class PropertyType(StrEnum):
    APARTMENT = "apartment"
    HOUSE = "house"
    LAND = "land"
    COMMERCIAL = "commercial"
    OTHER = "other"


class TransactionType(StrEnum):
    SALE = "sale"
    RENT = "rent"
    BOTH = "both"


class PropertyStatus(StrEnum):
    DRAFT = "draft"
    ACTIVE = "active"
    INACTIVE = "inactive"


class LeadInterest(StrEnum):
    BUY = "buy"
    RENT = "rent"
    BOTH = "both"


class LeadStatus(StrEnum):
    NEW = "new"
    CONTACTED = "contacted"
    VISITING = "visiting"
    NEGOTIATING = "negotiating"
    WON = "won"
    LOST = "lost"


class VisitStatus(StrEnum):
    SCHEDULED = "scheduled"
    DONE = "done"
    CANCELLED = "cancelled"
    NO_SHOW = "no_show"


class ShortlistChoice(StrEnum):
    INTERESTED = "interested"
    NOT_INTERESTED = "not_interested"


class RecordType(StrEnum):
    AGENT = "agent"
    PROPERTY = "property"
    LEAD = "lead"
    VISIT = "visit"
    ENQUIRY = "enquiry"
    SHORTLIST = "shortlist"


class StatEventType(StrEnum):
    VIEW = "view"
    CLICK = "click"
    SHARE = "share"


class StatSource(StrEnum):
    PROFILE = "profile"
    DIRECT = "direct"
    APP = "app"
