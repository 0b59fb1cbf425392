/** In the image's pixels. The second half of a hyphenated word has an empty text. */
export type WordBox = [text: string, x: number, y: number, width: number, height: number];

/** What is where on a page's image, in pixels. */
export interface PageLayout {
  width: number;
  height: number;
  /** From left to right. */
  columns: { x: number; width: number }[];
  words: WordBox[];
}

export interface RenderedPage extends PageLayout {
  /** WebP, in Base64. */
  image: string;
  /** The image and its layout together, as a phone stores them. */
  sizeBytes: number;
}

export interface PagesEstimate {
  pageCount: number;
  /** Exact once every page has been rendered. */
  sizeBytes: number;
}
