export interface TableRow {
  label: string;
  detail?: string;
  /** One figure for each column after the label. An empty string is a blank cell. */
  cells: string[];
  emphasis?: 'total' | 'danger';
}

export interface TableGroup {
  title?: string;
  subtitle?: string;
  rows: TableRow[];
}

/** A column of labels beside columns of figures. The Schedule and the report draw it. */
export interface Table {
  labelHeading: string;
  /** The width that the labels keep on a phone before the text shrinks. */
  labelWidthEm: number;
  cellHeadings: string[];
  groups: TableGroup[];
}

export interface TitledTable {
  title: string;
  table: Table;
  note?: string;
}

export function listTableRows({ groups }: Table): TableRow[] {
  return groups.flatMap(({ rows }) => rows);
}

/** "Payment, Cash −50,000, CPF −20,000", for a screen reader. */
export function describeTableRow({ label, detail, cells }: TableRow, cellHeadings: string[]): string {
  const figures = cells.map((cell, index) => cell && `${cellHeadings[index]} ${cell}`);
  return [label, detail, ...figures].filter(Boolean).join(', ');
}
