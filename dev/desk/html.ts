import escape from 'escape-html';

export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | string | number | false | null | undefined | Part[];

function render(part: Part): string {
  if (Array.isArray(part)) return part.map(render).join('');
  if (part instanceof Html) return part.markup;
  return part === false ? '' : escape(String(part ?? ''));
}

/** A template whose values are escaped unless they came from another such template. */
export const html = (pieces: TemplateStringsArray, ...parts: Part[]) =>
  new Html(String.raw({ raw: pieces }, ...parts.map(render)));

/** A button that posts `fields` to one of the desk's routes. */
export const postButton = (label: string, action: string, fields: Record<string, string | number> = {}) =>
  html`<form method="post" action="${action}">
    ${Object.entries(fields).map(([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`)}<button>
      ${label}
    </button>
  </form>`;
