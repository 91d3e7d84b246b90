"""The columns of each exported spreadsheet, in the current locale."""

from collections.abc import Mapping
from uuid import UUID

from doorfolio import labels
from doorfolio.exports.spreadsheet import Columns
from doorfolio.i18n import translate
from doorfolio.models import Lead, Property, Visit
from doorfolio.urls import build_property_url

NamesById = Mapping[UUID | None, str]


def build_property_columns(base_url: str, agent_slug: str) -> Columns[Property]:
    return {
        translate("Title"): lambda row: row.title,
        translate("Status"): lambda row: labels.get_property_status_label(row.status),
        translate("Type"): lambda row: labels.get_property_type_label(row.property_type),
        translate("Transaction"): lambda row: labels.get_transaction_label(row.transaction),
        translate("Sale price"): lambda row: row.sale_price,
        translate("Rent price"): lambda row: row.rent_price,
        translate("Currency"): lambda row: row.currency,
        translate("Area (m²)"): lambda row: row.area_m2,
        translate("Number of bedrooms"): lambda row: row.bedrooms,
        translate("Number of bathrooms"): lambda row: row.bathrooms,
        translate("Parking"): lambda row: row.parking,
        translate("Street"): lambda row: row.address_street,
        translate("Number"): lambda row: row.address_number,
        translate("Neighbourhood"): lambda row: row.address_neighbourhood,
        translate("City"): lambda row: row.address_city,
        translate("State"): lambda row: row.address_state,
        translate("Postal code"): lambda row: row.address_postal_code,
        translate("Description"): lambda row: row.description,
        translate("Public link"): lambda row: build_property_url(base_url, agent_slug, row.slug),
        translate("Created"): lambda row: row.created_at,
        "ID": lambda row: str(row.id),
    }


def build_lead_columns(property_titles: NamesById) -> Columns[Lead]:
    return {
        translate("Name"): lambda row: row.name,
        translate("Phone"): lambda row: row.phone,
        translate("E-mail"): lambda row: row.email,
        translate("Interest"): lambda row: labels.get_lead_interest_label(row.interest),
        translate("Status"): lambda row: labels.get_lead_status_label(row.status),
        translate("Notes"): lambda row: row.notes,
        translate("Next follow-up"): lambda row: row.follow_up_on,
        translate("Properties of interest"): lambda row: _join_titles(row, property_titles),
        translate("Purchase budget"): lambda row: row.purchase_budget,
        translate("Rent budget"): lambda row: row.rent_budget,
        translate("Property types"): _join_property_types,
        translate("Minimum bedrooms"): lambda row: row.min_bedrooms,
        translate("Neighbourhoods"): lambda row: "; ".join(row.neighbourhoods),
        translate("Created"): lambda row: row.created_at,
        "ID": lambda row: str(row.id),
    }


def build_visit_columns(property_titles: NamesById, lead_names: NamesById) -> Columns[Visit]:
    return {
        translate("Date and time"): lambda row: row.start_at,
        translate("Duration (minutes)"): lambda row: row.duration_min,
        translate("Property"): lambda row: property_titles.get(row.property_id, row.property_title),
        translate("Lead"): lambda row: lead_names.get(row.lead_id),
        translate("Status"): lambda row: labels.get_visit_status_label(row.status),
        translate("Notes"): lambda row: row.notes,
        "ID": lambda row: str(row.id),
    }


def _join_titles(lead: Lead, property_titles: NamesById) -> str:
    return "; ".join(filter(None, map(property_titles.get, lead.property_ids)))


def _join_property_types(lead: Lead) -> str:
    return "; ".join(map(labels.get_property_type_label, lead.property_types))
