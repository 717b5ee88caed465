/** The part of Tesseract's C++ API that the reader uses. */
declare module 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js' {
  interface TessBaseApi {
    Init(dataPath: string, language: string): number;
    SetVariable(name: string, value: string): boolean;
    /** Reads the file /input. */
    SetImageFile(exifOrientation: number, angle: number): number;
    GetUTF8Text(): string;
    MeanTextConf(): number;
  }

  export default function createCore(): Promise<{
    FS: { writeFile(path: string, data: Uint8Array): void };
    TessBaseAPI: new () => TessBaseApi;
  }>;
}

declare module '*.traineddata.gz' {
  const dataUrl: string;
  export default dataUrl;
}

// scripts/build-reader.js writes these two whenever Metro starts.
declare module 'reader-engine/engine.worker' {
  const asset: number;
  export default asset;
}

declare module 'reader-engine/source.json' {
  const source: string;
  export default source;
}
