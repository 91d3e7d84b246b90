"""Names of enum values in the current locale, for pages, PDFs and exports."""

from doorfolio.i18n import translate
from doorfolio.models import (
    LeadInterest,
    LeadStatus,
    PropertyStatus,
    PropertyType,
    TransactionType,
    VisitStatus,
)


def get_property_type_label(property_type: PropertyType) -> str:
    return {
        PropertyType.APARTMENT: translate("Apartment"),
        PropertyType.HOUSE: translate("House"),
        PropertyType.LAND: translate("Land"),
        PropertyType.COMMERCIAL: translate("Commercial"),
        PropertyType.OTHER: translate("Other"),
    }[property_type]


def get_transaction_label(transaction: TransactionType | None) -> str:
    """Return the label of `transaction`, or an empty string for a draft that has none."""
    return {
        TransactionType.SALE: translate("For sale"),
        TransactionType.RENT: translate("For rent"),
        TransactionType.BOTH: translate("For sale or rent"),
        None: "",
    }[transaction]


def get_property_status_label(status: PropertyStatus) -> str:
    return {
        PropertyStatus.DRAFT: translate("Draft"),
        PropertyStatus.ACTIVE: translate("Active"),
        PropertyStatus.INACTIVE: translate("Inactive"),
    }[status]


def get_lead_interest_label(interest: LeadInterest) -> str:
    return {
        LeadInterest.BUY: translate("Buy"),
        LeadInterest.RENT: translate("Rent"),
        LeadInterest.BOTH: translate("Buy or rent"),
    }[interest]


def get_lead_status_label(status: LeadStatus) -> str:
    return {
        LeadStatus.NEW: translate("New"),
        LeadStatus.CONTACTED: translate("Contacted"),
        LeadStatus.VISITING: translate("Visiting"),
        LeadStatus.NEGOTIATING: translate("Negotiating"),
        LeadStatus.WON: translate("Won"),
        LeadStatus.LOST: translate("Lost"),
    }[status]


def get_visit_status_label(status: VisitStatus) -> str:
    return {
        VisitStatus.SCHEDULED: translate("Scheduled"),
        VisitStatus.DONE: translate("Done"),
        VisitStatus.CANCELLED: translate("Cancelled"),
        VisitStatus.NO_SHOW: translate("No-show"),
    }[status]
