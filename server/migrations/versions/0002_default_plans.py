"""Seed the plan limits, terms and offers. The operator changes them with the CLI."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002"
down_revision = "0001"

# The terms quote no limit or price, so they stay true when the operator changes one.
FREE_TERMS = {
    "en": (
        "The Free plan costs nothing and has no end date. It includes your mini-site, leads, "
        "visits and statistics, within the property and photo limits shown in the app. Drafts "
        "and inactive listings count towards the property limit."
    ),
    "pt-BR": (
        "O plano grátis não tem custo nem prazo. Ele inclui seu minissite, clientes, visitas e "
        "estatísticas, dentro dos limites de imóveis e fotos exibidos no aplicativo. Rascunhos e "
        "anúncios inativos contam para o limite de imóveis."
    ),
    "es": (
        "El plan gratis no tiene costo ni vencimiento. Incluye tu minisitio, clientes, visitas "
        "y estadísticas, dentro de los límites de propiedades y fotos que muestra la aplicación. "
        "Los borradores y los anuncios inactivos cuentan para el límite de propiedades."
    ),
}
PREMIUM_TERMS = {
    "en": (
        "Premium raises your property and photo limits for the period you choose. We send the "
        "invoice by e-mail, and Premium starts once it is paid. It never renews or charges "
        "automatically. To renew or cancel, use Manage subscription.\n\n"
        "When Premium ends, nothing is deleted. Your oldest active listings stay online up to "
        "the Free limit, and the others become inactive. You can activate listings again once "
        "you are within that limit or back on Premium."
    ),
    "pt-BR": (
        "O Premium aumenta seus limites de imóveis e fotos pelo período escolhido. Enviamos a "
        "fatura por e-mail, e o Premium começa após o pagamento. Não há renovação nem cobrança "
        "automática. Para renovar ou cancelar, use Gerenciar assinatura.\n\n"
        "Quando o Premium termina, nada é excluído. Seus anúncios ativos mais antigos continuam "
        "no ar até o limite do plano grátis, e os demais ficam inativos. Você pode reativá-los "
        "quando estiver dentro desse limite ou voltar ao Premium."
    ),
    "es": (
        "Premium amplía tus límites de propiedades y fotos durante el periodo que elijas. "
        "Enviamos la factura por correo, y Premium empieza una vez pagada. No hay renovaciones "
        "ni cobros automáticos. Para renovar o cancelar, usa Gestionar suscripción.\n\n"
        "Cuando Premium termina, no se elimina nada. Tus anuncios activos más antiguos siguen "
        "publicados hasta el límite del plan gratis, y los demás quedan inactivos. Puedes "
        "reactivarlos cuando estés dentro de ese límite o vuelvas a Premium."
    ),
}
GENERAL_TERMS = {
    "en": (
        "Your listings, photos and leads belong to you. We store them, and publish your profile "
        "and active listings, only to provide the service. You must have the right to advertise "
        "each property, to use its photos and to keep your leads' details.\n\n"
        "You can export your data or delete your account in Settings at any time. Deletion hides "
        "your public pages at once and removes your records and photos within 30 days."
    ),
    "pt-BR": (
        "Seus anúncios, fotos e clientes pertencem a você. Nós os armazenamos, e publicamos seu "
        "perfil e seus anúncios ativos, apenas para prestar o serviço. Você deve ter autorização "
        "para anunciar cada imóvel, usar suas fotos e guardar os dados dos seus clientes.\n\n"
        "Você pode exportar seus dados ou excluir sua conta em Configurações a qualquer momento. "
        "A exclusão tira suas páginas públicas do ar na hora e remove seus registros e fotos em "
        "até 30 dias."
    ),
    "es": (
        "Tus anuncios, fotos y clientes te pertenecen. Los almacenamos, y publicamos tu perfil y "
        "tus anuncios activos, solo para prestar el servicio. Debes tener autorización para "
        "anunciar cada propiedad, usar sus fotos y conservar los datos de tus clientes.\n\n"
        "Puedes exportar tus datos o eliminar tu cuenta en Ajustes en cualquier momento. La "
        "eliminación oculta tus páginas públicas de inmediato y borra tus registros y fotos en "
        "un plazo de 30 días."
    ),
}
MONTHLY_TITLES = {"en": "Premium monthly", "pt-BR": "Premium mensal", "es": "Premium mensual"}
YEARLY_TITLES = {"en": "Premium yearly", "pt-BR": "Premium anual", "es": "Premium anual"}

plan_limits = sa.table(
    "plan_limits",
    sa.column("tier"),
    sa.column("max_properties"),
    sa.column("max_photos_per_property"),
    sa.column("terms_text_by_language", JSONB),
)
offers = sa.table(
    "offers",
    sa.column("id"),
    sa.column("title_by_language", JSONB),
    sa.column("price"),
    sa.column("currency"),
    sa.column("period_months"),
)


def append_general_terms(tier_terms: dict[str, str]) -> dict[str, str]:
    return {
        language: f"{text}\n\n{GENERAL_TERMS[language]}" for language, text in tier_terms.items()
    }


def upgrade() -> None:
    limit_rows = [
        ("free", 10, 10, append_general_terms(FREE_TERMS)),
        ("premium", 200, 30, append_general_terms(PREMIUM_TERMS)),
    ]
    offer_rows = [
        ("premium-monthly", MONTHLY_TITLES, 12, "USD", 1),
        ("premium-yearly", YEARLY_TITLES, 120, "USD", 12),
    ]
    op.execute(plan_limits.insert().values(limit_rows))
    op.execute(offers.insert().values(offer_rows))


def downgrade() -> None:
    op.execute(offers.delete())
    op.execute(plan_limits.delete())
