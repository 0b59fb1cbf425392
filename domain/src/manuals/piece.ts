/** A run of text, marked if it matches the search. */
export interface Piece {
  text: string;
  marked: boolean;
}
