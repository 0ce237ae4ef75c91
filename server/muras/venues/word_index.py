"""Maps words to the keys of the documents that hold them, by whole word, prefix or one typo."""

from bisect import bisect_left, insort
from collections import defaultdict
from collections.abc import Iterable
from itertools import product

from rapidfuzz import process
from rapidfuzz.distance import OSA

LAST_CODE_POINT = "\U0010ffff"


def list_affixes(word: str) -> tuple[str, str]:
    """One typo in a word of five letters or more leaves its first two or its last two intact."""
    return f"{word[:2]}-", f"-{word[-2:]}"


class WordIndex:
    def __init__(self) -> None:
        self._keys_by_word: dict[str, list[str]] = {}
        # Split by initial, so that an insertion moves few words.
        self._sorted_words_by_initial: dict[str, list[str]] = defaultdict(list)
        self._words_by_affix_and_length: dict[tuple[str, int], list[str]] = defaultdict(list)

    def add_word(self, word: str, key: str) -> None:
        if word in self._keys_by_word:
            self._keys_by_word[word].append(key)
            return
        self._keys_by_word[word] = [key]
        for words in self._get_word_lists(word):
            insort(words, word)

    def remove_word(self, word: str, key: str) -> None:
        self._keys_by_word[word].remove(key)
        if not self._keys_by_word[word]:
            del self._keys_by_word[word]
            for words in self._get_word_lists(word):
                del words[bisect_left(words, word)]

    def find_words(self, words: Iterable[str]) -> set[str]:
        return set().union(*(self._keys_by_word.get(word, ()) for word in words))

    def find_prefix(self, prefix: str) -> set[str]:
        words = self._sorted_words_by_initial.get(prefix[0], [])
        start, end = bisect_left(words, prefix), bisect_left(words, prefix + LAST_CODE_POINT)
        return set().union(*map(self._keys_by_word.__getitem__, words[start:end]))

    def list_corrections(self, word: str) -> list[str]:
        candidates = []
        for group in product(list_affixes(word), range(len(word) - 1, len(word) + 2)):
            candidates += self._words_by_affix_and_length.get(group, [])
        matches = process.extract(word, candidates, scorer=OSA.distance, score_cutoff=1, limit=None)
        return [match for match, _distance, _index in matches]

    def _get_word_lists(self, word: str) -> list[list[str]]:
        groups = (self._words_by_affix_and_length[affix, len(word)] for affix in list_affixes(word))
        return [self._sorted_words_by_initial[word[0]], *groups]
