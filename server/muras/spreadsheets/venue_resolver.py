"""Resolves the `venue` column of an event, which holds a venue's id or its name."""

from collections import defaultdict
from collections.abc import Mapping
from uuid import UUID

from muras.spreadsheets.cells.text import fold_text, normalize_text, parse_text
from muras.spreadsheets.errors import CellError
from muras.spreadsheets.schemas import ImportErrorCode


class VenueResolver:
    def __init__(self, names_by_id: Mapping[UUID, Mapping[str, str]]) -> None:
        self._names_by_id = names_by_id
        self._ids_by_reference: dict[str, set[UUID]] = defaultdict(set)
        for venue_id, names in names_by_id.items():
            for reference in (str(venue_id), *filter(None, names.values())):
                self._ids_by_reference[fold_text(reference)].add(venue_id)

    def parse_venue(self, text: str) -> UUID:
        match list(self._ids_by_reference.get(fold_text(text), ())):
            case [venue_id]:
                return venue_id
            case []:
                # Lost letters or a formula error explain a miss better than "unknown venue".
                parse_text(text)
                raise CellError(ImportErrorCode.UNKNOWN_VENUE, "No venue has this name or id")
            case _:
                raise CellError(
                    ImportErrorCode.AMBIGUOUS_VENUE, "Several venues have this name; use the id"
                )

    def format_venue(self, venue_id: UUID) -> str:
        """Return the Russian name when it identifies the venue, and the id otherwise."""
        name = normalize_text(self._names_by_id.get(venue_id, {}).get("ru", ""))
        is_unique = self._ids_by_reference.get(fold_text(name)) == {venue_id}
        return name if is_unique else str(venue_id)
