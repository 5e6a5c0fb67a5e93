/** The left column is the wider one, because the loan has more digits than the instalment. */
export const LEFT_COLUMN_SHARE = 0.545;
export const COLUMN_GAP = 12;
