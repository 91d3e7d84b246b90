"""Names of record statuses in the current locale, for exports and reports."""

from doorfolio.i18n import translate
from doorfolio.models import LeadInterest, LeadStatus, PropertyStatus, VisitStatus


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
