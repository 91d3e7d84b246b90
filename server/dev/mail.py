"""Stand-ins for the SMTP sender."""

from doorfolio.mail import Mail


class RecordingMailSender:
    def __init__(self) -> None:
        self.sent_mail: list[Mail] = []

    async def send_mail(self, mail: Mail) -> None:
        self.sent_mail.append(mail)


class ConsoleMailSender(RecordingMailSender):
    async def send_mail(self, mail: Mail) -> None:
        await super().send_mail(mail)
        print(f"\nMail to {mail.recipient}: {mail.subject}\n\n{mail.body}\n", flush=True)
