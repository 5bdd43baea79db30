export interface Row {
  label: string;
  value: string;
}

export const EMPHASES = ['plain', 'bold', 'large'] as const;
/** Law asks for some wording to be conspicuous (`bold`) or in large print (`large`, which is bold too). */
export type Emphasis = (typeof EMPHASES)[number];

export interface Section {
  /** Outlasts renumbering, retitling and rewording, so it pairs sections across versions. */
  id: string;
  /** Null in a lease written elsewhere, whose headings keep their own numbering. */
  number: number | null;
  title: string;
  /** Plain text, one paragraph a line. */
  text: string;
  /** A table after the text. It is written from the answers, so the editor leaves it alone. */
  rows: Row[];
  emphasis: Emphasis;
  /** Stays last, with nothing between it and the signatures. */
  closing: boolean;
}

export const SIGNING_ROLES = ['tenant', 'guarantor', 'lessor'] as const;

export interface SignatureBlock {
  role: (typeof SIGNING_ROLES)[number];
  /** The role in the lease's own words: "Landlord", "Charterer". */
  label: string;
  name: string;
  /** Who signs for a company or an owner; empty when the party signs in person. */
  capacity: string;
}

export interface LeaseDocument {
  title: string;
  /** Plain text under the title, one paragraph a line. */
  opening: string;
  keyTerms: Row[];
  sections: Section[];
  disclaimer: string;
  signatures: SignatureBlock[];
}

export const EMPTY_DOCUMENT: LeaseDocument = {
  title: '',
  opening: '',
  keyTerms: [],
  sections: [],
  disclaimer: '',
  signatures: [],
};

export const DISCLAIMER =
  'This document is a starting point, not legal advice. Check local rules or consult an attorney before signing.';

export const plainSection = (id: string, title: string, text: string): Section => ({
  id,
  number: null,
  title,
  text,
  rows: [],
  emphasis: 'plain',
  closing: false,
});

export const paragraphsOf = (text: string) =>
  text
    .split(/[\n\r\v\f\u0085\u2028\u2029]+/)
    .map((line) => line.trim())
    .filter(Boolean);

export const headingOf = ({ number, title }: Pick<Section, 'number' | 'title'>) =>
  number === null ? title : `${number}. ${title}`;
