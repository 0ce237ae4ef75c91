import tomllib
from pathlib import Path

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from muras.accounts.mail import get_sender_address
from muras.schemas import Language
from muras.settings import Settings

LOCALES_DIRECTORY = Path(__file__).parent / "locales"
TEXTS = {
    language: tomllib.loads((LOCALES_DIRECTORY / f"{language}.toml").read_text(encoding="utf-8"))
    for language in Language
}
LANGUAGE_NAMES = {Language.RU: "Русский", Language.KY: "Кыргызча", Language.EN: "English"}
HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; img-src data:; "
        "form-action 'self'; frame-ancestors 'none'"
    ),
}

templates = Environment(
    loader=PackageLoader("muras.pages"), autoescape=True, undefined=StrictUndefined
)


def choose_language(accept_language: str) -> Language:
    """Return the first supported language of the header, which browsers sort by preference."""
    for language_range in accept_language.lower().split(","):
        code = language_range.partition(";")[0].partition("-")[0].strip()
        if code in LANGUAGE_NAMES:
            return Language(code)
    return Language.RU


class PageRenderer:
    def __init__(self, settings: Settings, language: Language) -> None:
        self.contact_email = settings.support_email or get_sender_address(settings)
        self.language = language

    def render(
        self, template: str, page: str, status_code: int = 200, **context: object
    ) -> HTMLResponse:
        """`page` is both the URL's path and the table of the locale files."""
        html = templates.get_template(template).render(
            page=page,
            language=self.language,
            language_names=LANGUAGE_NAMES,
            text=TEXTS[self.language],
            contact_email=self.contact_email,
            **context,
        )
        return HTMLResponse(html, status_code, HEADERS)
