"""An in-memory index of the venues' names and aliases, which ranks the matches of a query."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from itertools import pairwise
from typing import NamedTuple

from muras.content.search_words import list_word_forms, romanize_word, split_words
from muras.venues.word_index import WordIndex

MIN_TYPO_WORD_LENGTH = 5
# People add or omit these when they type a name.
STOP_WORDS = frozenset({"the", "of", "and", "им", "имени", "атындагы"})


class Matches(NamedTuple):
    """Keys of documents, from the closest kind of match. Each set contains the one before."""

    exact: set[str]
    prefix: set[str]
    approximate: set[str]


def build_phrase(words: Iterable[str]) -> str:
    return " ".join(sorted(map(romanize_word, words)))


def extract_phrases_and_words(terms: Iterable[str]) -> tuple[set[str], set[str]]:
    phrases: set[str] = set()
    forms: set[str] = set()
    for words in map(split_words, terms):
        phrases.add(build_phrase(words))
        # Joined neighbours let "ташрабат" find "Таш-Рабат".
        forms.update(*map(list_word_forms, [*words, *map("".join, pairwise(words))]))
    return phrases, forms


class SearchIndex:
    """A document is the terms of one venue: its names and aliases."""

    def __init__(self) -> None:
        self._documents: dict[str, tuple[str, ...]] = {}
        self._sort_keys: dict[str, str] = {}
        self._keys_by_phrase: dict[str, list[str]] = defaultdict(list)
        self._words = WordIndex()

    def put_document(self, key: str, terms: tuple[str, ...]) -> None:
        if self._documents.get(key) == terms:
            return
        self.remove_document(key)
        self._documents[key] = terms
        # Shorter names first. The key breaks ties, so that every process gives the same order.
        self._sort_keys[key] = f"{len(terms[0]):05}{key}"
        phrases, words = extract_phrases_and_words(terms)
        for phrase in phrases:
            self._keys_by_phrase[phrase].append(key)
        for word in words:
            self._words.add_word(word, key)

    def remove_document(self, key: str) -> None:
        if key not in self._documents:
            return
        del self._sort_keys[key]
        phrases, words = extract_phrases_and_words(self._documents.pop(key))
        for phrase in phrases:
            self._keys_by_phrase[phrase].remove(key)
            if not self._keys_by_phrase[phrase]:
                del self._keys_by_phrase[phrase]
        for word in words:
            self._words.remove_word(word, key)

    def find_documents(self, query: str) -> Iterator[str]:
        """Yield the key of each document that matches every required word, best first."""
        words = split_words(query)
        if not words:
            return
        tiers = [set(self._keys_by_phrase.get(build_phrase(words), ()))]
        required_words = (set(words) - STOP_WORDS) or set(words)
        word_matches = [self._match_word(word) for word in required_words]
        tiers += [set.intersection(*key_sets) for key_sets in zip(*word_matches, strict=True)]
        if len(words) > 1:
            tiers.append(self._words.find_words(list_word_forms("".join(words))))

        yielded: set[str] = set()
        for tier in tiers:
            yield from sorted(tier - yielded, key=self._sort_keys.__getitem__)
            yielded |= tier

    def _match_word(self, word: str) -> Matches:
        forms = list_word_forms(word)
        exact = self._words.find_words(forms)
        prefix = exact | self._words.find_prefix(word)
        # A romanized prefix is only approximate: "манас" becomes the start of "manash".
        approximate = prefix.union(*map(self._words.find_prefix, forms - {word}))
        if len(word) >= MIN_TYPO_WORD_LENGTH and word.isalpha():
            corrections = {match for form in forms for match in self._words.list_corrections(form)}
            approximate |= self._words.find_words(corrections - forms)
        return Matches(exact, prefix, approximate)
