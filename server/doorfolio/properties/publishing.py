"""What a property needs in order to be active."""

from doorfolio.errors import InvalidInputError
from doorfolio.i18n import translate
from doorfolio.models import Property, TransactionType

SALE_TRANSACTIONS = (TransactionType.SALE, TransactionType.BOTH)
RENT_TRANSACTIONS = (TransactionType.RENT, TransactionType.BOTH)


def enforce_publishing_rules(property_: Property) -> None:
    """Raise InvalidInputError naming every field that keeps property_ from being active."""
    field_errors = {}
    if property_.transaction is None:
        field_errors["transaction"] = translate("Choose sale, rent or both.")
    if property_.transaction in SALE_TRANSACTIONS and not property_.sale_price:
        field_errors["salePrice"] = translate("Enter a sale price above zero.")
    if property_.transaction in RENT_TRANSACTIONS and not property_.rent_price:
        field_errors["rentPrice"] = translate("Enter a rent price above zero.")
    if not property_.area_m2:
        field_errors["areaM2"] = translate("Enter an area above zero.")
    if not property_.address_city:
        field_errors["address.city"] = translate("Enter the city.")
    if not property_.photos:
        field_errors["photos"] = translate("A published property needs at least one photo.")
    if field_errors:
        raise InvalidInputError(field_errors)
