from sqlalchemy import Select, SelectBase, Text, cast, func, select


def select_as_json(statement: SelectBase) -> Select[str]:
    """Return each row as JSON text for `model_validate_json`.

    On the busiest reads, this takes far less Python time than decoding the columns one by one.
    """
    return select(cast(func.to_json(statement.subquery().table_valued()), Text))
