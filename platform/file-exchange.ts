export interface SharedFileType {
  mimeType: string;
  /** The Uniform Type Identifier, used on iOS. */
  typeIdentifier: string;
}

export interface FileExchange {
  /** Opens the share sheet. Also resolves when the user cancels, so it does not prove that the file was sent. */
  shareFile(uri: string, fileType: SharedFileType): Promise<void>;
  /** Returns the absolute URI of a readable file of any type, or null when the user cancels. */
  pickFile(): Promise<string | null>;
}
