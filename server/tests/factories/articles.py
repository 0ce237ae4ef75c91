from muras.articles.models import Article
from tests.factories.rows import build_text, insert_row


def build_article_body(**overrides):
    return {
        "section": "traditions",
        "title": build_text("Шырдак", "Шырдак", "Shyrdak"),
        "body": build_text("Войлочный ковёр.", "Кийиз килем.", "A felt carpet."),
        "status": "published",
        **overrides,
    }


def create_article(db, **overrides):
    return insert_row(db, Article, build_article_body(), overrides)
