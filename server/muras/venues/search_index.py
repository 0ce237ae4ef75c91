"""An in-memory word index of the venues' names and aliases."""

from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence
from itertools import pairwise, product
from typing import NamedTuple

from rapidfuzz import process
from rapidfuzz.distance import OSA

from muras.content.search_words import list_word_forms, romanize_word, split_words

MIN_TYPO_WORD_LENGTH = 5
# People add or omit these when they type a name.
STOP_WORDS = frozenset({"the", "of", "and", "им", "имени", "атындагы"})
LAST_CODE_POINT = "\U0010ffff"


class Matches(NamedTuple):
    """Indexes of documents, from the closest kind of match. Each set contains the one before."""

    exact: set[int]
    prefix: set[int]
    approximate: set[int]


def build_phrase_key(words: Iterable[str]) -> str:
    return " ".join(sorted(map(romanize_word, words)))


def list_affixes(word: str) -> tuple[str, str]:
    """One typo in a word of five letters or more leaves its first two or its last two intact."""
    return f"{word[:2]}-", f"-{word[-2:]}"


class SearchIndex:
    """A document is the terms of one venue: its names and aliases."""

    def __init__(self, documents: Sequence[Sequence[str]]) -> None:
        self.documents = documents
        self._name_lengths = [len(terms[0]) for terms in documents]
        self._documents_by_phrase: dict[str, list[int]] = defaultdict(list)
        self._documents_by_word: dict[str, list[int]] = defaultdict(list)
        for index, terms in enumerate(documents):
            self._add_document(index, terms)
        self._sorted_words = sorted(self._documents_by_word)
        self._sorted_documents = [self._documents_by_word[word] for word in self._sorted_words]
        self._words_by_affix_and_length: dict[tuple[str, int], list[str]] = defaultdict(list)
        for word in self._sorted_words:
            for affix in list_affixes(word):
                self._words_by_affix_and_length[affix, len(word)].append(word)

    def find_documents(self, query: str) -> Iterator[int]:
        """Yield the index of each document that matches every required word, best first."""
        words = split_words(query)
        if not words:
            return
        tiers = [set(self._documents_by_phrase.get(build_phrase_key(words), ()))]
        required_words = (set(words) - STOP_WORDS) or set(words)
        word_matches = [self._match_word(word) for word in required_words]
        tiers += [set.intersection(*index_sets) for index_sets in zip(*word_matches, strict=True)]
        if len(words) > 1:
            tiers.append(self._collect_documents(list_word_forms("".join(words))))

        yielded: set[int] = set()
        for tier in tiers:
            yield from sorted(tier - yielded, key=self._name_lengths.__getitem__)
            yielded |= tier

    def _add_document(self, index: int, terms: Iterable[str]) -> None:
        forms: set[str] = set()
        for words in map(split_words, terms):
            self._documents_by_phrase[build_phrase_key(words)].append(index)
            # Joined neighbours let "ташрабат" find "Таш-Рабат".
            forms.update(*map(list_word_forms, [*words, *map("".join, pairwise(words))]))
        for form in forms:
            self._documents_by_word[form].append(index)

    def _match_word(self, word: str) -> Matches:
        forms = list_word_forms(word)
        exact = self._collect_documents(forms)
        prefix = exact | self._collect_completions(word)
        # A romanized prefix is only approximate: "манас" becomes the start of "manash".
        approximate = prefix.union(*map(self._collect_completions, forms - {word}))
        if len(word) >= MIN_TYPO_WORD_LENGTH and word.isalpha():
            corrections = {match for form in forms for match in self._find_corrections(form)}
            approximate |= self._collect_documents(corrections - forms)
        return Matches(exact, prefix, approximate)

    def _collect_documents(self, words: Iterable[str]) -> set[int]:
        return set().union(*(self._documents_by_word.get(word, ()) for word in words))

    def _collect_completions(self, prefix: str) -> set[int]:
        start = bisect_left(self._sorted_words, prefix)
        end = bisect_left(self._sorted_words, prefix + LAST_CODE_POINT)
        return set().union(*self._sorted_documents[start:end])

    def _find_corrections(self, word: str) -> list[str]:
        candidates = []
        for key in product(list_affixes(word), range(len(word) - 1, len(word) + 2)):
            candidates += self._words_by_affix_and_length.get(key, [])
        matches = process.extract(word, candidates, scorer=OSA.distance, score_cutoff=1, limit=None)
        return [match for match, _distance, _index in matches]
