import { blocksOf, type Block } from './blocks';
import type { LeaseDocument } from './document';

function textOf(block: Block): string {
  switch (block.kind) {
    case 'table':
      return block.rows.map(({ label, value }) => `${label}: ${value}`).join('\n');
    case 'signatures':
      return block.signatures
        .map(({ label, name, capacity }) => `Signature of ${label}: ${name}${capacity && ` (${capacity})`}`)
        .join('\n');
    case 'paragraph':
      // Capitals are the only way that plain text has to be conspicuous.
      return `${block.marker} ${block.emphasis === 'plain' ? block.text : block.text.toUpperCase()}`.trim();
    default:
      return block.text;
  }
}

/** The document's words with no marks, for a terminal or a reviewer. */
export const readableText = (document: LeaseDocument) => blocksOf(document).map(textOf).join('\n\n');
