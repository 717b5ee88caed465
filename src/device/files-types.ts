export interface TextFileRequest {
  /** MIME types to offer. */
  types: string[];
  maxBytes: number;
  /** The words of the refusal for a larger file, which is never read. */
  tooLarge: string;
}
