import { createArticleLayout } from './articleLayout';

it.each(['\n', '\n\n', '\r\n \r\n'])('splits paragraphs at %j', separator => {
  const body = ['Lead', 'Intro', '## Dome', 'Rooms'].join(separator);
  expect(createArticleLayout(body, [])).toEqual({
    lead: 'Lead',
    chapters: [
      { subheading: null, paragraphs: ['Intro'], imageKeys: [] },
      { subheading: 'Dome', paragraphs: ['Rooms'], imageKeys: [] },
    ],
  });
});

it('never takes a subheading as the lead', () => {
  expect(createArticleLayout('## Dome\nRooms', []).lead).toBe('Rooms');
});

it('keeps other markup as text', () => {
  const { chapters } = createArticleLayout('Lead\n##1 <b>bold</b>', []);
  expect(chapters[0]?.paragraphs).toEqual(['##1 <b>bold</b>']);
});

it.each([
  ['Lead\nIntro\n## A\nText\n## B\nText', [[], ['a'], ['b', 'c']]],
  ['Lead\nIntro', [['a', 'b', 'c']]],
  ['', [['a', 'b', 'c']]],
])('distributes three images over the chapters of %j', (body, expectedKeys) => {
  const { chapters } = createArticleLayout(body, ['a', 'b', 'c']);
  expect(chapters.map(chapter => chapter.imageKeys)).toEqual(expectedKeys);
});
