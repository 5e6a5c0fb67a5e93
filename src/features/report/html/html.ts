/** Text that is already valid HTML. */
export interface Html {
  markup: string;
}

/** A string or number is text. `false`, null and undefined render nothing. */
export type HtmlContent = Html | string | number | false | null | undefined | HtmlContent[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function renderContent(content: HtmlContent): string {
  if (content === false || content === null || content === undefined) return '';
  if (Array.isArray(content)) return content.map(renderContent).join('');
  if (typeof content === 'object') return content.markup;
  return String(content).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** A template tag that escapes every interpolated string, so that user text cannot become markup. */
export function html(literals: TemplateStringsArray, ...contents: HtmlContent[]): Html {
  return { markup: literals.map((literal, index) => literal + renderContent(contents[index])).join('') };
}
