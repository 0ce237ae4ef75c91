const SUBHEADING_PREFIX = '## ';

export interface Chapter {
  /** Null for the text before the first subheading. */
  subheading: string | null;
  paragraphs: string[];
  /** The images shown after the paragraphs. */
  imageKeys: string[];
}

export interface ArticleLayout {
  lead: string | null;
  /** Never empty, so that an article with only a lead still has room for its images. */
  chapters: Chapter[];
}

/**
 * Splits `body` at its subheadings and takes its first paragraph as the lead. Each later chapter
 * ends with one of `imageKeys`, and the last one gets the remainder.
 */
export function createArticleLayout(body: string, imageKeys: string[]): ArticleLayout {
  let lead: string | null = null;
  let chapter: Chapter = { subheading: null, paragraphs: [], imageKeys: [] };
  const chapters = [chapter];

  for (const line of body.split(/[\r\n]+/).map(text => text.trim())) {
    if (line.startsWith(SUBHEADING_PREFIX)) {
      const subheading = line.slice(SUBHEADING_PREFIX.length).trim();
      chapter = { subheading, paragraphs: [], imageKeys: [] };
      chapters.push(chapter);
    } else if (line && lead === null) {
      lead = line;
    } else if (line) {
      chapter.paragraphs.push(line);
    }
  }

  imageKeys.forEach((imageKey, index) => (chapters[index + 1] ?? chapter).imageKeys.push(imageKey));
  return { lead, chapters };
}
