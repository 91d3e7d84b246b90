from doorfolio.i18n import translate
from doorfolio.mail import Mail
from doorfolio.models import Agent, Enquiry
from doorfolio.phones import format_phone


def build_enquiry_mail(agent: Agent, enquiry: Enquiry) -> Mail:
    """Return the notification for agent, in the current locale. A reply goes to the visitor."""
    details = [
        (translate("Property"), enquiry.property_title),
        (translate("Name"), enquiry.name),
        (translate("Phone"), enquiry.phone and format_phone(enquiry.phone)),
        (translate("E-mail"), enquiry.email),
    ]
    paragraphs = [
        translate("You have a new enquiry from your mini-site."),
        "\n".join(f"{label}: {value}" for label, value in details if value),
        enquiry.message,
        translate("It is also saved under Leads in the Doorfolio app."),
    ]
    return Mail(
        recipient=agent.email,
        subject=translate("New enquiry from {name}", name=enquiry.name),
        body="\n\n".join(paragraph for paragraph in paragraphs if paragraph),
        reply_to=enquiry.email,
    )
