// The few calls of PDFium's C API that rendering needs. It runs as WebAssembly, so numbers are pointers into its heap.
import { closeSync, fstatSync, openSync, readFileSync, readSync } from 'node:fs';

import { init } from '@embedpdf/pdfium';

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** RGBA. */
export interface Bitmap {
  data: Uint8Array;
  width: number;
  height: number;
}

export interface Character extends Box {
  text: string;
  /** A hyphen that only breaks a word at a line's end. */
  isSoftHyphen: boolean;
}

/** Positions are in points from the top left of the page as it is shown. */
export interface PdfPage {
  width: number;
  height: number;
  characters(): Character[];
  render(box: Box, scale: number): Bitmap;
}

const MAX_CHARACTERS = 50_000;
const WHITE = 0xffffffff;
/** `FPDF_ANNOT` and `FPDF_REVERSE_BYTE_ORDER`. */
const RENDER_FLAGS = 0x01 | 0x10;
/** `FPDF_PageToDevice` gives whole numbers. */
const PRECISION = 10;

const wasm = readFileSync(new URL(import.meta.resolve('@embedpdf/pdfium/pdfium.wasm')));
const api = await init({ wasmBinary: new Uint8Array(wasm).buffer });
const runtime = api.pdfium;
api.PDFiumExt_Init();

/** Room for the results that PDFium writes through pointers. */
const out = runtime.wasmExports.malloc(16);

function readCharacters(page: number, width: number, height: number): Character[] {
  function toView(x: number, y: number) {
    api.FPDF_PageToDevice(page, 0, 0, width * PRECISION, height * PRECISION, 0, x, y, out, out + 4);
    return { x: runtime.getValue(out, 'i32') / PRECISION, y: runtime.getValue(out + 4, 'i32') / PRECISION };
  }
  const textPage = api.FPDFText_LoadPage(page);
  const characters = Array.from({ length: Math.min(api.FPDFText_CountChars(textPage), MAX_CHARACTERS) }, (_, at) => {
    api.FPDFText_GetLooseCharBox(textPage, at, out);
    const [left = 0, top = 0, right = 0, bottom = 0] = new Float32Array(runtime.HEAPU8.buffer, out, 4);
    const [one, other] = [toView(left, top), toView(right, bottom)];
    return {
      text: String.fromCharCode(api.FPDFText_GetUnicode(textPage, at)),
      isSoftHyphen: api.FPDFText_IsHyphen(textPage, at) === 1,
      left: Math.min(one.x, other.x),
      top: Math.min(one.y, other.y),
      right: Math.max(one.x, other.x),
      bottom: Math.max(one.y, other.y),
    };
  });
  api.FPDFText_ClosePage(textPage);
  return characters;
}

function wrapPage(page: number, form: number): PdfPage {
  const [pageWidth, pageHeight] = [api.FPDF_GetPageWidthF(page), api.FPDF_GetPageHeightF(page)];
  return {
    width: pageWidth,
    height: pageHeight,
    characters: () => readCharacters(page, pageWidth, pageHeight),
    render({ left, top, right, bottom }, scale) {
      const pixels = (points: number) => Math.round(points * scale);
      const [width, height] = [Math.max(1, pixels(right - left)), Math.max(1, pixels(bottom - top))];
      const bitmap = api.FPDFBitmap_Create(width, height, 0);
      const placement = [-pixels(left), -pixels(top), pixels(pageWidth), pixels(pageHeight), 0, RENDER_FLAGS] as const;
      api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
      api.FPDF_RenderPageBitmap(bitmap, page, ...placement);
      // A contract's filled-in fields.
      api.FPDF_FFLDraw(form, bitmap, page, ...placement);
      const start = api.FPDFBitmap_GetBuffer(bitmap);
      const data = runtime.HEAPU8.slice(start, start + width * height * 4);
      api.FPDFBitmap_Destroy(bitmap);
      return { data, width, height };
    },
  };
}

/** Reads the file as it needs it, so a large one costs no more memory. Null if it is locked or damaged. */
export function openPdf(file: string) {
  const descriptor = openSync(file, 'r');
  const readBlock = runtime.addFunction(
    (_param: number, position: number, target: number, size: number) =>
      Number(readSync(descriptor, runtime.HEAPU8, target, size, position) === size),
    'iiiii',
  );
  // An `FPDF_FILEACCESS`.
  const access = runtime.wasmExports.malloc(12);
  new Uint32Array(runtime.HEAPU8.buffer, access, 3).set([fstatSync(descriptor).size, readBlock, 0]);
  function release() {
    runtime.wasmExports.free(access);
    runtime.removeFunction(readBlock);
    closeSync(descriptor);
  }

  const document = api.FPDF_LoadCustomDocument(access, '');
  if (!document) {
    release();
    return null;
  }
  const formInfo = api.PDFiumExt_OpenFormFillInfo();
  const form = api.PDFiumExt_InitFormFillEnvironment(document, formInfo);

  return {
    file,
    /** Null if the page is damaged. Pages count from 1. */
    withPage<Result>(number: number, read: (page: PdfPage) => Result): Result | null {
      const page = api.FPDF_LoadPage(document, number - 1);
      if (!page) return null;
      api.FORM_OnAfterLoadPage(page, form);
      const result = read(wrapPage(page, form));
      api.FORM_OnBeforeClosePage(page, form);
      api.FPDF_ClosePage(page);
      return result;
    },
    close() {
      api.PDFiumExt_ExitFormFillEnvironment(form);
      api.PDFiumExt_CloseFormFillInfo(formInfo);
      api.FPDF_CloseDocument(document);
      release();
    },
  };
}
