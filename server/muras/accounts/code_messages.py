"""The text of the e-mail that carries a code."""

from enum import Enum, auto

from muras.schemas import Language


class CodePurpose(Enum):
    SIGN_IN = auto()
    ACCOUNT_DELETION = auto()


SUBJECTS = {
    CodePurpose.SIGN_IN: {
        Language.RU: "Код для входа в Muras",
        Language.KY: "Muras колдонмосуна кирүү коду",
        Language.EN: "Your Muras sign-in code",
    },
    CodePurpose.ACCOUNT_DELETION: {
        Language.RU: "Код для удаления аккаунта Muras",
        Language.KY: "Muras аккаунтун өчүрүү коду",
        Language.EN: "Your code to delete your Muras account",
    },
}

INSTRUCTIONS = {
    Language.RU: (
        "Код действует 10 минут. Никому его не сообщайте.\n"
        "Если вы не запрашивали код, просто удалите это письмо."
    ),
    Language.KY: (
        "Код 10 мүнөт жарактуу. Аны эч кимге айтпаңыз.\n"
        "Эгер код сурабаган болсоңуз, бул катты өчүрүп коюңуз."
    ),
    Language.EN: (
        "The code is valid for 10 minutes. Do not share it with anyone.\n"
        "If you did not ask for it, you can delete this e-mail."
    ),
}


def format_code_message(code: str, purpose: CodePurpose, language: Language) -> tuple[str, str]:
    """Return the subject and the body. The subject omits the code: lock screens show it."""
    subject = SUBJECTS[purpose][language]
    return subject, f"{subject}:\n\n{code}\n\n{INSTRUCTIONS[language]}\n"
