const MAX_TITLE_LENGTHS = { display: 20, heading1: 42 };

/** A longer title gets a smaller heading, so that what follows stays on the first screen. */
export function getTitleVariant(title: string): 'display' | 'heading1' | 'heading2' {
  if (title.length <= MAX_TITLE_LENGTHS.display) return 'display';
  return title.length <= MAX_TITLE_LENGTHS.heading1 ? 'heading1' : 'heading2';
}
