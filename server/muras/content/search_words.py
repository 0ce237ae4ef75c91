"""Splits text into words, each in the forms under which search compares it."""

import re
import unicodedata
from collections.abc import Iterable
from functools import lru_cache

WORD_PATTERN = re.compile(r"[^\W_]+|[%_&+#@]")
IGNORED_PATTERN = re.compile(r"[\u0300-\u036f'’ʼ`]")
REPEATED_LETTER_PATTERN = re.compile(r"([a-z])\1+")

FOLDED_LETTERS = str.maketrans({"ң": "н", "ө": "о", "ү": "у", "ı": "i", "ş": "sh", "ç": "ch"})
SINGLE_LETTERS = str.maketrans("абвгдежзиклмнопрстуфхыэyqw", "abvgdejziklmnoprstufhieikv", "ъь")
DIGRAPHS = str.maketrans(
    {"ц": "ts", "ч": "ch", "ш": "sh", "щ": "sh", "ю": "iu", "я": "ia", "x": "ks"}
)
# Romanizations that differ between systems: Dzhalal, Djalal, Zhalal and Jalal are one word.
SPELLING_VARIANTS = {"zh": "j", "dj": "j", "kh": "h", "shch": "sh", "ie": "e", "io": "e"}


def split_words(text: str) -> list[str]:
    """Return the words of `text` without case, accents, quotes, hyphens or Kyrgyz letters."""
    decomposed = unicodedata.normalize("NFKD", text.casefold().translate(FOLDED_LETTERS))
    return WORD_PATTERN.findall(IGNORED_PATTERN.sub("", decomposed.casefold()))


@lru_cache(maxsize=2000)
def romanize_word(word: str) -> str:
    """Return one Latin spelling for all the usual Cyrillic and Latin spellings of `word`."""
    latin = word.translate(SINGLE_LETTERS).translate(DIGRAPHS)
    for variant, spelling in SPELLING_VARIANTS.items():
        latin = latin.replace(variant, spelling)
    return REPEATED_LETTER_PATTERN.sub(r"\1", latin) or word


def list_word_forms(word: str) -> set[str]:
    """The word as typed is kept, since romanizing half a word or a typo can change more of it."""
    return {word, romanize_word(word)}


def build_search_text(terms: Iterable[str]) -> str:
    """Return the text in which the editor's lists look for each word of a query."""
    forms = []
    for term in terms:
        words = split_words(term)
        forms += ["".join(words), "".join(map(romanize_word, words))]
    return " ".join(forms)
