import unicodedata

import pytest

from portico.core.search import normalize_search_text


@pytest.mark.parametrize("text", ["Núñez", "Андрей", "ガーデン", "김민준", "Ευάγγελος"])
def test_decomposed_text_normalizes_like_composed_text(text):
    assert normalize_search_text(unicodedata.normalize("NFD", text)) == normalize_search_text(text)
