from typing import Annotated, Self

from babel.numbers import get_territory_currencies
from pydantic import (
    AfterValidator,
    Field,
    ValidationError,
    ValidatorFunctionWrapHandler,
    field_validator,
    model_validator,
)

from doorfolio.agents.schemas import AgentResponse
from doorfolio.fields import (
    AgentSlug,
    CountryCode,
    CurrencyCode,
    EmailAddress,
    LocaleTag,
    PersonName,
    TimeZoneName,
)
from doorfolio.schemas import RequestModel, ResponseModel

Password = Annotated[str, Field(max_length=256, repr=False)]
NewPassword = Annotated[Password, Field(min_length=8)]
# A code that is pasted or typed in groups contains white space.
RecoveryCodeText = Annotated[
    str, Field(max_length=32, repr=False), AfterValidator(lambda code: "".join(code.split()))
]


class SignUpRequest(RequestModel):
    name: PersonName
    email: EmailAddress
    password: NewPassword
    slug: AgentSlug
    country_code: CountryCode | None = None
    currency: CurrencyCode | None = None
    time_zone: TimeZoneName | None = None
    locale: LocaleTag | None = None

    @field_validator("country_code", "currency", "time_zone", mode="wrap")
    @classmethod
    def ignore_unknown_region(cls, value: object, validate: ValidatorFunctionWrapHandler) -> object:
        """These come from the device, so the agent could not correct an error on the form."""
        try:
            return validate(value)
        except ValidationError:
            return None

    @model_validator(mode="after")
    def apply_default_currency(self) -> Self:
        if self.currency is None and self.country_code is not None:
            self.currency = next(iter(get_territory_currencies(self.country_code)), None)
        return self


class SignInRequest(RequestModel):
    email: EmailAddress
    password: Password


class RecoveryRequest(RequestModel):
    email: EmailAddress


class PasswordResetRequest(RequestModel):
    email: EmailAddress
    code: RecoveryCodeText
    password: NewPassword


class SessionResponse(ResponseModel):
    token: str
    agent: AgentResponse


class RecoveryResponse(ResponseModel):
    message: str


class SlugAvailabilityResponse(ResponseModel):
    slug: str
    available: bool
