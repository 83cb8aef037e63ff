import unicodedata

from anyascii import anyascii
from sqlalchemy import ColumnElement, SQLColumnExpression, and_, true


def normalize_search_text(text: str) -> str:
    """Transliterate to lowercase ASCII, so that matching does not depend on the database's locale."""
    return anyascii(unicodedata.normalize("NFC", text).casefold()).lower()


def match_all_words(search_text: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """Build the condition that every word of `query` occurs in a normalized column."""
    words = normalize_search_text(query).split()
    return and_(true(), *(search_text.contains(word, autoescape=True) for word in words))
