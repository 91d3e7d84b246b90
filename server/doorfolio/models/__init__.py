"""Every table. Importing this package registers all of them on Base.metadata."""

from doorfolio.models.agent import Agent, ReservedSlug
from doorfolio.models.auth import RateLimitCounter, RecoveryCode, SessionToken
from doorfolio.models.base import Base, Record, VersionedRow
from doorfolio.models.enquiry import Enquiry
from doorfolio.models.enums import (
    Language,
    LeadInterest,
    LeadStatus,
    PlanTier,
    PropertyStatus,
    PropertyType,
    RecordType,
    ShortlistChoice,
    StatEventType,
    StatSource,
    ThemeMode,
    TransactionType,
    VisitStatus,
)
from doorfolio.models.lead import Lead
from doorfolio.models.plan import Offer, PlanLimits
from doorfolio.models.property import Photo, Property
from doorfolio.models.shortlist import Shortlist, StoredAnswer
from doorfolio.models.stats import StatDaily, StatEvent, StatTotal, ViewDeduplication
from doorfolio.models.sync import AppliedOperation, SyncCheckpoint, Tombstone
from doorfolio.models.visit import Visit

__all__ = [
    "Agent",
    "AppliedOperation",
    "Base",
    "Enquiry",
    "Language",
    "Lead",
    "LeadInterest",
    "LeadStatus",
    "Offer",
    "Photo",
    "PlanLimits",
    "PlanTier",
    "Property",
    "PropertyStatus",
    "PropertyType",
    "RateLimitCounter",
    "Record",
    "RecordType",
    "RecoveryCode",
    "ReservedSlug",
    "SessionToken",
    "Shortlist",
    "ShortlistChoice",
    "StatDaily",
    "StatEvent",
    "StatEventType",
    "StatSource",
    "StatTotal",
    "StoredAnswer",
    "SyncCheckpoint",
    "ThemeMode",
    "Tombstone",
    "TransactionType",
    "VersionedRow",
    "ViewDeduplication",
    "Visit",
    "VisitStatus",
]
