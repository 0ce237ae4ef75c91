import { shortenName } from './shortenName';
import type { TextVariant } from './ui/Text';

/** About two lines of a list row's title on a narrow phone. */
const MAX_SHORT_NAME_LENGTH = 36;

/** A long official name can have its distinctive part at the end, where a row would cut it off. */
export function shortenLongName(name: string): string {
  return name.length > MAX_SHORT_NAME_LENGTH ? shortenName(name) : name;
}

/** Returns the text variant of a row's title: smaller for a long `name`. */
export function getNameVariant(name: string): TextVariant {
  return name.length > MAX_SHORT_NAME_LENGTH ? 'heading4' : 'heading3';
}
