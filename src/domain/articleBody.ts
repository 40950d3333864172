export interface TextSpan {
  text: string;
  isBold: boolean;
}

export interface ArticleLink {
  label: string;
  url: string;
}

export type ArticleBlock =
  | { kind: 'heading'; text: string }
  | { kind: 'paragraph'; spans: TextSpan[] }
  | { kind: 'list'; isNumbered: boolean; items: TextSpan[][] }
  | { kind: 'links'; links: ArticleLink[] };

const HEADING_PATTERN = /^## (.+)$/;
const LIST_ITEM_PATTERN = /^(-|\d+\.) (.+)$/;
const LINK_PATTERN = /^\[(.+)\]\((.+)\)$/;

function parseSpans(line: string): TextSpan[] {
  return line
    .split('**')
    .map((text, index) => ({ text, isBold: index % 2 === 1 }))
    .filter(({ text }) => text !== '');
}

function parseLine(line: string): ArticleBlock {
  const [, heading] = HEADING_PATTERN.exec(line) ?? [];
  if (heading) return { kind: 'heading', text: heading };

  const [, marker, itemText] = LIST_ITEM_PATTERN.exec(line) ?? [];
  if (itemText) return { kind: 'list', isNumbered: marker !== '-', items: [parseSpans(itemText)] };

  const [, label, url] = LINK_PATTERN.exec(line) ?? [];
  if (label && url) return { kind: 'links', links: [{ label, url }] };

  return { kind: 'paragraph', spans: parseSpans(line) };
}

/**
 * Parses an article's `body`. Each line is a `## heading`, a `- item`, a `1. item`, a `[label](url)` or a
 * paragraph. Items and paragraphs may contain `**bold**`. Adjacent items, and adjacent links, form one block.
 */
export function parseArticleBody(body: string): ArticleBlock[] {
  const blocks: ArticleBlock[] = [];
  for (const block of body.split('\n').map(parseLine)) {
    const previousBlock = blocks.at(-1);
    if (block.kind === 'list' && previousBlock?.kind === 'list') {
      previousBlock.items.push(...block.items);
    } else if (block.kind === 'links' && previousBlock?.kind === 'links') {
      previousBlock.links.push(...block.links);
    } else {
      blocks.push(block);
    }
  }
  return blocks;
}
